const TIMEOUT_MS = 60000;

const token = location.pathname.split('/').at(-1);

export const signingUrl = `/signing/${token}`;

/** The transport of `useSigning`. */
export async function sendRequest({ method, path, params, data }) {
  // `AbortSignal.timeout` is missing from the older phones that families use.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), TIMEOUT_MS);
  const response = await fetch(
    `${signingUrl}${path}?${new URLSearchParams(params)}`,
    {
      method,
      signal: controller.signal,
      ...(data && {
        headers: {
          'Content-Type': 'application/json',
          'Accept-Language': data.language,
        },
        body: JSON.stringify(data),
      }),
    },
  );
  const body = await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(body.message), body);
  }
  return body;
}
