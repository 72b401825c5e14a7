import * as z from 'zod';

// React Native's URL class doesn't validate, so a pattern reads the origin.
const ORIGIN_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*(?::\d{1,5})?)(?:\/|$)/;

function toOrigin(address) {
  const [, scheme = 'https', host] = address.match(ORIGIN_PATTERN);
  return `${scheme}://${host}`;
}

/** `serverUrl` may be a bare host name or a pasted link. It yields the origin. */
export const createServerAddressSchema = ({ allowsPlainHttp }) =>
  z.object({
    serverUrl: z
      .string()
      .trim()
      .toLowerCase()
      .min(1)
      .max(2000)
      .regex(ORIGIN_PATTERN, 'auth.server.invalid')
      .transform(toOrigin)
      .pipe(
        z
          .string()
          .refine(
            origin => allowsPlainHttp || origin.startsWith('https:'),
            'auth.server.httpsOnly',
          ),
      ),
  });
