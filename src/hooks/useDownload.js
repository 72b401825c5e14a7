import { parse as parseContentDisposition } from 'content-disposition';
import { useDevice } from '../device/useDevice';
import { useWorkspace } from './useWorkspace';

const DOWNLOAD_TIMEOUT_MS = 5 * 60 * 1000;

/** Returns `download(request)`, which fetches a file and opens the share sheet. */
export function useDownload() {
  const { http } = useWorkspace();
  const { share } = useDevice();

  return async function download(config) {
    const { data, headers } = await http.request({
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
      ...config,
    });
    const { parameters } = parseContentDisposition(
      headers['content-disposition'],
    );
    await share.shareFile({
      fileName: parameters.filename,
      contentType: headers['content-type'],
      bytes: data,
    });
  };
}
