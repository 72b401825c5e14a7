import { useTranslation } from 'react-i18next';
import { describeAddress } from '../../../../rules/describeAddress';
import { useShiftReview } from '../../../api/shiftsApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useNotifier } from '../../../hooks/useNotifier';

const AdoptLocationBanner = ({ shift, address }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const reviewShift = useShiftReview();
  const place =
    describeAddress(address) || t('adoption.home', { name: shift.clientName });

  const confirmAdoption = () =>
    askConfirmation({
      title: t('adoption.confirmTitle'),
      message: t('adoption.confirmMessage', { place }),
      confirmLabel: t('adoption.pin'),
      async onConfirm() {
        await reviewShift({
          shiftId: shift.id,
          action: 'adopt-location',
          addressIndex: address.index,
        });
        notifySuccess(t('adoption.pinned'));
      },
    });

  return (
    <Banner
      icon="map-marker-question-outline"
      title={place}
      message={t('adoption.message')}
    >
      <Button
        icon="map-marker-check-outline"
        label={t('adoption.adopt')}
        onPress={confirmAdoption}
      />
    </Banner>
  );
};

export default AdoptLocationBanner;
