import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { limits } from '../../../rules/limits';
import { invalidateServerData } from '../../api/api';
import { useNotifier } from '../../hooks/useNotifier';
import { useWorkspace } from '../../hooks/useWorkspace';

export const UPLOAD_MEGABYTES = limits.uploadBytes / 2 ** 20;
const UPLOAD_TIMEOUT_MS = 15 * 60 * 1000;

function buildFormData(file, restricted) {
  const data = new FormData();
  // React Native percent-encodes the name of the file part.
  data.append('fileName', file.name);
  data.append('restricted', String(restricted));
  data.append('file', file.formPart);
  return data;
}

/** `upload` is `{ fileName, progress, cancel }` while `uploadFile` runs. */
export function useUpload(clientId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { http } = useWorkspace();
  const { notifySuccess, notifyProblem } = useNotifier();
  const [upload, setUpload] = useState(null);

  async function uploadFile(file, { restricted }) {
    if (file.size > limits.uploadBytes) {
      notifyProblem(t('documents.tooLarge', { megabytes: UPLOAD_MEGABYTES }));
      return;
    }
    const controller = new AbortController();
    const cancel = () => controller.abort();
    setUpload({ fileName: file.name, progress: 0, cancel });
    try {
      await http.request({
        method: 'POST',
        url: `/clients/${clientId}/documents`,
        data: buildFormData(file, restricted),
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) =>
          setUpload(current => current && { ...current, progress }),
      });
      notifySuccess(t('documents.uploaded'));
    } finally {
      setUpload(null);
      dispatch(invalidateServerData());
    }
  }

  return { upload, uploadFile };
}
