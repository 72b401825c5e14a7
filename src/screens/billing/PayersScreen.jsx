import { useTranslation } from 'react-i18next';
import { useBillingProfileQuery, usePayerPages } from '../../api/billingApi';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Stack from '../../components/common/Stack';
import ClaimFormatPill from './components/ClaimFormatPill';
import { billingIcons } from './icons';

const PayersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: profile } = useBillingProfileQuery();
  const isIncomplete = profile?.complete === false;

  const header = (
    <Stack gap="lg">
      <ListRow
        leading={
          <IconTile
            icon={billingIcons.profile}
            tone={isIncomplete ? 'caution' : 'good'}
          />
        }
        title={t('billingProfile.title')}
        subtitle={
          isIncomplete ? t('billingProfile.incomplete') : profile?.legalName
        }
        onPress={() => navigation.navigate('BillingProfile')}
      />
      <Section title={t('payers.list')} />
    </Stack>
  );

  return (
    <Screen
      title={t('payers.title')}
      scrolls={false}
      footer={
        <Button
          icon="plus"
          label={t('payers.add')}
          onPress={() => navigation.navigate('PayerEditor')}
        />
      }
    >
      <PagedList
        query={usePayerPages()}
        header={header}
        empty={
          <EmptyState
            icon={billingIcons.payer}
            title={t('payers.emptyTitle')}
            message={t('payers.emptyMessage')}
          />
        }
        renderItem={payer => (
          <ListRow
            leading={<IconTile icon={billingIcons.payer} />}
            title={payer.name}
            subtitle={t(`payers.roundings.${payer.rounding}`)}
            onPress={() => navigation.navigate('Payer', { id: payer.id })}
          >
            <ClaimFormatPill payer={payer} />
          </ListRow>
        )}
      />
    </Screen>
  );
};

export default PayersScreen;
