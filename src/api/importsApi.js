import { useDispatch } from 'react-redux';
import { useWorkspace } from '../hooks/useWorkspace';
import { invalidateServerData } from './api';

const IMPORT_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Returns `sendRoster(file, params, onProgress)` for the roster `kind`.
 * `onProgress` gets the uploaded fraction of the picked `file`.
 */
export function useSendRoster(kind) {
  const { http } = useWorkspace();
  const dispatch = useDispatch();

  return async function sendRoster(file, params, onProgress) {
    const formData = new FormData();
    formData.append('file', file.formPart);
    const { data } = await http.request({
      method: 'POST',
      url: `/imports/${kind}`,
      params,
      data: formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress: event => onProgress(event.progress ?? 0),
    });
    if (!params.dryRun) {
      dispatch(invalidateServerData());
    }
    return data;
  };
}
