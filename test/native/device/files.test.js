import { NativeModules } from 'react-native';
import { pickers } from '../../../native/pickers';
import { share } from '../../../native/share';
import { removeTemporaryFiles } from '../../../native/temporaryFiles';
import { phone } from '../standIns/phone';

const { ImagePicker, RNDocumentPicker, RNShare } = NativeModules;

describe('share', () => {
  const shareFile = (fileName = 'Week.csv') =>
    share.shareFile({
      fileName,
      contentType: 'text/csv; charset=utf-8',
      bytes: Uint8Array.of(1, 2, 255).buffer,
    });

  function getSharedPath() {
    const { url, urls = [url] } = RNShare.open.mock.lastCall[0];
    return decodeURIComponent(new URL(urls[0]).pathname);
  }

  beforeEach(() => jest.useFakeTimers());

  test.each(['Week.csv', 'José #2 100%?.csv', '../Week.csv'])(
    'the shared URL of %s leads to its bytes',
    async fileName => {
      await shareFile(fileName);
      expect([...phone.files.get(getSharedPath())]).toEqual([1, 2, 255]);
    },
  );

  test('the MIME type has no parameters', async () => {
    await shareFile();
    expect(RNShare.open.mock.lastCall[0].type).toBe('text/csv');
  });

  test('dismissing the sheet is not an error', async () => {
    RNShare.open.mockResolvedValueOnce({ success: false });
    await expect(shareFile()).resolves.toBeUndefined();
  });

  test('the file is removed after 10 minutes', async () => {
    await shareFile();
    await jest.advanceTimersByTimeAsync(600000);
    expect(phone.files.size).toBe(0);
  });

  test('removeTemporaryFiles removes a file whose timer never fired', async () => {
    await shareFile();
    await removeTemporaryFiles();
    expect(phone.files.size).toBe(0);
  });
});

describe('pickers', () => {
  const answerImagePicker = (method, response) =>
    ImagePicker[method].mockImplementationOnce((options, callback) =>
      callback(response),
    );

  test('a picked document becomes a form part', async () => {
    const formPart = {
      uri: 'content://1',
      name: 'Plan.pdf',
      type: 'application/pdf',
    };
    RNDocumentPicker.pick.mockResolvedValueOnce([
      { ...formPart, nativeType: formPart.type, size: 9 },
    ]);
    expect(await pickers.pickFile('document')).toEqual({
      name: 'Plan.pdf',
      size: 9,
      formPart,
    });
  });

  test('cancelling the document picker resolves to null', async () => {
    RNDocumentPicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await pickers.pickFile('spreadsheet')).toBeNull();
  });

  test('a photo becomes a form part', async () => {
    const asset = { uri: 'file:///cache/a.jpg', type: 'image/jpeg' };
    answerImagePicker('launchCamera', {
      assets: [{ ...asset, fileName: 'a.jpg', fileSize: 9 }],
    });
    expect(await pickers.takePhoto()).toEqual({
      name: 'a.jpg',
      size: 9,
      formPart: { ...asset, name: 'a.jpg' },
    });
  });

  test('cancelling the photo picker resolves to null', async () => {
    answerImagePicker('launchImageLibrary', { didCancel: true });
    expect(await pickers.pickPhoto()).toBeNull();
  });

  test('a refused camera permission rejects with its own code', async () => {
    answerImagePicker('launchCamera', { errorCode: 'permission' });
    await expect(pickers.takePhoto()).rejects.toMatchObject({
      code: 'picker_permission',
    });
  });
});
