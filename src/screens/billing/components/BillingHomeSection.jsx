import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCountersQuery } from '../../../api/directoryApi';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Section from '../../../components/common/Section';
import { billingIcons } from '../icons';

const BillingHomeSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCountersQuery(['cyclesToExport']).data?.cyclesToExport;
  const hasDueCycles = count > 0;

  return (
    <Section title={t('billing.homeTitle')}>
      <ListRow
        leading={
          <IconTile
            icon={billingIcons.cycle}
            tone={hasDueCycles ? 'notice' : 'brand'}
          />
        }
        title={t('billing.title')}
        subtitle={hasDueCycles && t('billing.endedCycles', { count })}
        onPress={() => navigation.navigate('Billing')}
      />
    </Section>
  );
};

export default BillingHomeSection;
