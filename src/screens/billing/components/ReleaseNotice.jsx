import { useTranslation } from 'react-i18next';
import { useDeleteResource } from '../../../api/resourceApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';

const ReleaseNotice = ({ release, isFinal }) => {
  const { t } = useTranslation();
  const deleteResource = useDeleteResource();
  return (
    <>
      <Banner
        tone="neutral"
        icon="lock-open-check-outline"
        title={t('billing.releasedBy', {
          hold: t(`billing.holds.${release.code}`),
          name: release.releasedByName,
        })}
        message={release.reason}
      />
      {!isFinal && (
        <Button
          variant="text"
          label={t('billing.restoreHold')}
          onPress={() => deleteResource(`/hold-releases/${release.id}`)}
        />
      )}
    </>
  );
};

export default ReleaseNotice;
