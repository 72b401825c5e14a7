import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import IconText from '../../../components/common/IconText';
import { useDevice } from '../../../device/useDevice';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';

/** Tells the worker which locations the running shift records. */
const TrackingNotice = () => {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [permission] = useDeviceSetting(location.getPermission);
  if (permission === null) {
    return null;
  }
  if (permission === 'background') {
    return <IconText icon="map-marker-path" text={t('tracking.background')} />;
  }
  if (!location.openSettings) {
    return <IconText icon="map-marker-outline" text={t('tracking.endsOnly')} />;
  }
  return (
    <Banner icon="map-marker-outline" message={t('tracking.needsBackground')}>
      <Button
        variant="secondary"
        label={t('location.openSettings')}
        onPress={location.openSettings}
      />
    </Banner>
  );
};

export default TrackingNotice;
