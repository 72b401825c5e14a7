<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0F172A" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="../assets/logo.svg" />
    <title>Kithline</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./sign/main.jsx"></script>
  </body>
</html>
