import { useTranslation } from 'react-i18next';
import { useBillingProfileQuery } from '../../api/billingApi';
import QueryScreen from '../../components/common/QueryScreen';
import BillingProfileForm from './components/BillingProfileForm';

const BillingProfileScreen = () => {
  const { t } = useTranslation();
  const query = useBillingProfileQuery();
  return (
    <QueryScreen title={t('billingProfile.title')} query={query}>
      {profile => <BillingProfileForm profile={profile} />}
    </QueryScreen>
  );
};

export default BillingProfileScreen;
