import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';

const FlagBanners = ({ shift }) => {
  const { t } = useTranslation();
  return shift.flags.map(({ code, reason }) => (
    <Banner
      key={code}
      tone={shift.confirmedAt ? 'neutral' : 'caution'}
      icon="flag-outline"
      title={t(`terms.flags.${code}`)}
      message={
        code === 'duplicate' && shift.minutes === 0
          ? t('visitEntry.duplicateHint')
          : reason
      }
    />
  ));
};

export default FlagBanners;
