import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import Button from './Button';

/** Resets the error boundary whose fallback it is in. */
const RetryRenderButton = () => {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  const { reloadAfterChunkError } = useDevice();

  const retryRender = () => {
    reloadAfterChunkError?.();
    resetBoundary();
  };

  return (
    <Button variant="text" label={t('common.retry')} onPress={retryRender} />
  );
};

export default RetryRenderButton;
