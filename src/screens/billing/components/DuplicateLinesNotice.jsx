import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';

/** For a locked or an exported `cycle` with dates that another one claimed. */
const DuplicateLinesNotice = ({ cycle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = cycle.duplicateLineCount;
  return (
    <Banner
      tone="caution"
      title={t('billing.duplicates.title', { count })}
      message={t(`billing.duplicates.${cycle.status}`)}
    >
      {cycle.status === 'exported' && (
        <Button
          variant="secondary"
          label={t('billing.duplicates.showAdjustments')}
          onPress={() => navigation.navigate('Billing', { tab: 'adjustments' })}
        />
      )}
    </Banner>
  );
};

export default DuplicateLinesNotice;
