import noop from 'lodash/noop';
import { useDispatch } from 'react-redux';
import { useWorkspace } from '../hooks/useWorkspace';
import { invalidateServerData } from './api';

const IMPORT_TIMEOUT_MS = 5 * 60 * 1000;
const POLL_INTERVAL_MS = 500;

const toUploadProgress = ({ progress = 0 }) =>
  progress < 1
    ? { step: 'uploading', fraction: progress }
    : { step: 'reading', fraction: null };

/**
 * Returns `sendRoster(file, params, onProgress)` for the roster `kind`.
 * `onProgress` gets `{ step, fraction, doneCount?, rowCount? }`.
 */
export function useSendRoster(kind) {
  const { http } = useWorkspace();
  const dispatch = useDispatch();

  async function pollProgress(onProgress) {
    const { data } = await http.request({ url: '/imports/progress' });
    if (data.step) {
      onProgress({ ...data, fraction: data.doneCount / data.rowCount });
    }
  }

  return async function sendRoster(file, params, onProgress) {
    const formData = new FormData();
    formData.append('file', file.formPart);
    // The import's own request reports any failure.
    const timer = setInterval(
      () => pollProgress(onProgress).catch(noop),
      POLL_INTERVAL_MS,
    );
    const { data } = await http
      .request({
        method: 'POST',
        url: `/imports/${kind}`,
        params,
        data: formData,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: IMPORT_TIMEOUT_MS,
        onUploadProgress: event => onProgress(toUploadProgress(event)),
      })
      .finally(() => clearInterval(timer));
    if (!params.dryRun) {
      dispatch(invalidateServerData());
    }
    return data;
  };
}
