import Share from 'react-native-share';
import { MINUTE_MS } from '../rules/time';
import { writeTemporaryFile } from './temporaryFiles';

// On Android, `Share.open` resolves before the chosen app has read the file.
const REMOVAL_DELAY_MS = 10 * MINUTE_MS;

export const share = {
  async shareFile({ fileName, contentType, bytes }) {
    const file = await writeTemporaryFile(fileName, bytes);
    try {
      await Share.open({
        url: file.uri,
        // Android matches apps by MIME type, which must have no parameters.
        type: contentType.split(';')[0],
        failOnCancel: false,
      });
    } finally {
      setTimeout(file.remove, REMOVAL_DELAY_MS);
    }
  },
};
