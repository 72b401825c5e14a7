import { saveAs } from 'file-saver';

export const share = {
  async shareFile({ fileName, contentType, bytes }) {
    saveAs(new Blob([bytes], { type: contentType }), fileName);
  },
};
