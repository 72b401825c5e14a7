import { limits } from '../../../rules/limits.js';
import { FieldError, HttpError } from '../../http/errors.js';

const MAX_FIELD_BYTES = 2048;
// Room for the part headers and text fields around the file.
const MAX_ENVELOPE_BYTES = 64 * 1024;

const createTooLargeError = () =>
  new HttpError(413, 'too_large', {
    params: { megabytes: limits.uploadBytes / 2 ** 20 },
  });

async function readParts(request) {
  const upload = { fields: {} };
  const parts = request.parts({ limits: { fieldSize: MAX_FIELD_BYTES } });
  for await (const part of parts) {
    if (part.type === 'file') {
      upload.fileName = part.filename ?? '';
      upload.bytes = await part.toBuffer();
    } else {
      upload.fields[part.fieldname] = part.value;
    }
  }
  return upload;
}

/** Reads a multipart request with one file, as `{ fileName, bytes, fields }`. */
export async function readUpload(request) {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > limits.uploadBytes + MAX_ENVELOPE_BYTES) {
    throw createTooLargeError();
  }
  const upload = await readParts(request).catch(error => {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? createTooLargeError()
      : new HttpError(400, 'malformed_request');
  });
  if (!upload.bytes) {
    throw new FieldError('file', 'required');
  }
  return upload;
}
