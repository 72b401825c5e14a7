import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';

/** `problem` is `locked` or `damaged`. */
const UnviewableState = ({ problem }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="caution"
      icon={problem === 'locked' ? 'file-lock-outline' : 'file-alert-outline'}
      title={t(`documents.problems.${problem}`)}
      message={t(`documents.unviewable.${problem}`)}
    />
  );
};

export default UnviewableState;
