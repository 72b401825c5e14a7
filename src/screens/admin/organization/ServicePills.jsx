import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

const ServicePills = ({ record }) => {
  const { t } = useTranslation();
  return record.evvRequired ? (
    <StatusPill
      tone="good"
      icon="map-marker-check-outline"
      label={t('admin.fields.evvRequired')}
    />
  ) : (
    <StatusPill label={t('admin.services.noEvv')} />
  );
};

export default ServicePills;
