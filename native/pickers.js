import { errorCodes, pick, types } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const typesByKind = {
  document: [types.pdf, types.images],
  spreadsheet: [types.csv, types.xlsx, types.plainText],
};

// The image picker's codes that the user can act on, with the app's own.
const appErrorCodes = {
  camera_unavailable: 'camera_unavailable',
  permission: 'picker_permission',
};

// At the picker's default quality, a large photo exceeds the upload limit.
const imageOptions = {
  mediaType: 'photo',
  maxWidth: 4096,
  maxHeight: 4096,
  quality: 0.9,
};

const toPickedFile = ({ uri, name, type, size }) => ({
  name,
  size,
  formPart: { uri, name, type: type ?? 'application/octet-stream' },
});

async function pickImage(launchPicker) {
  const { assets, errorCode } = await launchPicker(imageOptions);
  if (errorCode) {
    throw Object.assign(new Error(`Image picker failed with ${errorCode}`), {
      code: appErrorCodes[errorCode],
    });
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
