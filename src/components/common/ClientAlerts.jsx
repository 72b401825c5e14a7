import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Banner from './Banner';

const ClientAlerts = ({ client: { alerts, allergies } }) => {
  const { t } = useTranslation();
  const lines =
    allergies.length > 0
      ? [...alerts, t('common.allergies', { allergies: allergies.join(', ') })]
      : alerts;
  return (
    lines.length > 0 && (
      <Banner
        tone="bad"
        icon="alert-octagon-outline"
        title={t('common.alerts')}
      >
        {lines.map((line, index) => (
          <AppText key={index}>{line}</AppText>
        ))}
      </Banner>
    )
  );
};

export default ClientAlerts;
