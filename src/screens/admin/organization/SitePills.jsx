import { useTranslation } from 'react-i18next';
import { hasCoordinates } from '../../../../rules/location';
import StatusPill from '../../../components/common/StatusPill';

const SitePills = ({ record }) => {
  const { t } = useTranslation();
  return hasCoordinates(record.address) ? (
    <StatusPill
      tone="good"
      icon="map-marker-check-outline"
      label={t('admin.sites.pinned')}
    />
  ) : (
    <StatusPill
      tone="caution"
      icon="map-marker-off-outline"
      label={t('terms.flags.address_not_pinned')}
    />
  );
};

export default SitePills;
