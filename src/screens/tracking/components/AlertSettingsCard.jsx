import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import { useDevice } from '../../../device/useDevice';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';

const AlertSettingsCard = () => {
  const { t } = useTranslation();
  const { alerts } = useDevice();
  const [status] = useDeviceSetting(alerts.getStatus);
  if (status === null || status === 'unsupported') {
    return null;
  }
  return (
    <Card title={t('alerts.channel')}>
      <AppText tone={status === 'on' ? 'neutral' : 'caution'}>
        {t(`alerts.statuses.${status}`)}
      </AppText>
      <Button
        variant="secondary"
        icon="bell-outline"
        label={t('alerts.openSettings')}
        onPress={alerts.openSettings}
      />
    </Card>
  );
};

export default AlertSettingsCard;
