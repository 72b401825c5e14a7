import { errorCodes, pick, types } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const typesByKind = {
  document: [types.pdf, types.images],
  spreadsheet: [types.csv, types.xlsx, types.plainText].flat(),
};

const toPickedFile = ({ uri, name, type, size }) => ({
  name,
  size,
  formPart: { uri, name, type: type ?? 'application/octet-stream' },
});

async function pickImage(launchPicker) {
  const { assets, errorCode } = await launchPicker({ mediaType: 'photo' });
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}`);
  }
  const asset = assets?.[0];
  return asset
    ? toPickedFile({ ...asset, name: asset.fileName, size: asset.fileSize })
    : null;
}

export const pickers = {
  async pickFile(kind) {
    try {
      const [file] = await pick({ type: typesByKind[kind] });
      return toPickedFile(file);
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
  pickPhoto: () => pickImage(launchImageLibrary),
  takePhoto: () => pickImage(launchCamera),
};
