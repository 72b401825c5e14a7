import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import Share from 'react-native-share';

export const share = {
  async shareFile({ fileName, contentType, bytes }) {
    const path = `${CachesDirectoryPath}/${fileName.replace(/[/\\]/g, '_')}`;
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type: contentType,
      failOnCancel: false,
    });
  },
};
