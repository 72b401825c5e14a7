import { useTranslation } from 'react-i18next';
import { isAccurateFix } from '../../../../rules/location';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLocationFix } from '../useLocationFix';

const GpsBadge = () => {
  const { t } = useTranslation();
  const format = useFormatter();
  const fix = useLocationFix();
  if (!fix) {
    return <StatusPill icon="crosshairs" label={t('location.gpsSearching')} />;
  }
  const values = { accuracy: format.toDistance(fix.accuracyM) };
  return isAccurateFix(fix) ? (
    <StatusPill
      icon="crosshairs-gps"
      tone="good"
      label={t('location.gpsGood', values)}
    />
  ) : (
    <StatusPill
      icon="crosshairs-question"
      tone="caution"
      label={t('location.gpsWeak', values)}
    />
  );
};

export default GpsBadge;
