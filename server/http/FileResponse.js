import { create as createContentDisposition } from 'content-disposition';

/** A handler's result that is sent as a download. `body` is bytes or a stream. */
export class FileResponse {
  constructor({ fileName, contentType, body }) {
    this.fileName = fileName;
    this.contentType = contentType;
    this.body = body;
  }

  sendTo(reply) {
    return reply
      .type(this.contentType)
      .header('content-disposition', createContentDisposition(this.fileName))
      .send(this.body);
  }
}
