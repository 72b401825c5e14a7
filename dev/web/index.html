<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/assets/logo.svg" />
    <title>Kithline</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="dev-panel"></div>
    <script type="module" src="/dev/web/main.jsx"></script>
  </body>
</html>
