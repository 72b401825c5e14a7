import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import AssistantProgress from './AssistantProgress';

/** The button that starts `request`, or its progress, or why it can't start. */
const AssistantAction = ({ request, label, progressLabel, onPress }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (request.isRunning) {
    return <AssistantProgress request={request} label={progressLabel} />;
  }
  return isOnline ? (
    <Button
      variant="assistant"
      icon="creation"
      label={label}
      onPress={onPress}
    />
  ) : (
    <Banner
      tone="caution"
      icon="cloud-off-outline"
      title={t('assistant.offline')}
    />
  );
};

export default AssistantAction;
