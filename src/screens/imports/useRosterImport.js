import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../rules/limits';
import { useSendRoster } from '../../api/importsApi';
import { useDevice } from '../../device/useDevice';
import { describeError } from '../../utils/describeError';

/**
 * The state of importing a roster of `kind`. `upload` is `{ file, choices,
 * preview }` once a file has been read. While a request runs, `progress` is
 * as `useSendRoster` reports it.
 */
export function useRosterImport(kind) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const sendRoster = useSendRoster(kind);
  const [upload, setUpload] = useState(null);
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const [result, setResult] = useState(null);

  /** Resolves to the reply, or to null after a failure. */
  async function sendWithProgress(file, params) {
    const showProgress = latest => setProgress(current => current && latest);
    setErrorMessage(null);
    setProgress({ step: 'uploading', fraction: 0 });
    try {
      return await sendRoster(file, params, showProgress);
    } catch (error) {
      setErrorMessage(describeError(error, t));
      return null;
    } finally {
      setProgress(null);
    }
  }

  async function previewFile(file, choices) {
    const preview = await sendWithProgress(file, {
      ...choices,
      dryRun: true,
    });
    if (preview) {
      setUpload({ file, choices, preview });
    }
  }

  return {
    upload,
    progress,
    errorMessage,
    result,

    async chooseFile() {
      const file = await pickers.pickFile('spreadsheet');
      if (!file) {
        return;
      }
      setUpload(null);
      if (file.size > limits.importBytes) {
        setErrorMessage(
          t('imports.tooLarge', { megabytes: limits.importBytes / 2 ** 20 }),
        );
      } else {
        await previewFile(file, {});
      }
    },

    chooseSheet: sheet => previewFile(upload.file, { sheet }),

    /** `columnIndex` is null to leave `fieldName` out. */
    matchColumn(fieldName, columnIndex) {
      const fieldNames = upload.preview.columns.map(({ field }) =>
        field === fieldName ? null : field,
      );
      if (columnIndex !== null) {
        fieldNames[columnIndex] = fieldName;
      }
      return previewFile(upload.file, {
        ...upload.choices,
        columns: fieldNames.join(),
      });
    },

    async confirm(options) {
      setResult(
        await sendWithProgress(upload.file, {
          ...upload.choices,
          ...options,
        }),
      );
    },
  };
}
