import { useTranslation } from 'react-i18next';
import { findRate } from '../../../rules/billing/coverage';
import { payerIdFields } from '../../../rules/schemas/billingSetup';
import { usePayerQuery } from '../../api/billingApi';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import FactList from '../../components/common/FactList';
import IconButton from '../../components/common/IconButton';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import QueryScreen from '../../components/common/QueryScreen';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { joinText } from '../../utils/joinText';
import ClaimFormatPill from './components/ClaimFormatPill';

const PayerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const today = useToday();
  const { id } = route.params;
  const query = usePayerQuery(id);
  const editTerms = params => navigation.navigate('ServiceTermsEditor', params);

  const listFacts = payer => [
    {
      label: t('payers.rounding'),
      value: t(`payers.roundings.${payer.rounding}`),
      isWide: true,
    },
    ...['requiresAuthorization', 'requiresEvv'].map(field => ({
      label: t(`payers.${field}`),
      value: payer[field] ? t('common.yes') : t('common.no'),
    })),
    ...payerIdFields.map(field => ({
      label: t(`payers.${field}`),
      value: payer.electronicClaims && payer[field],
    })),
  ];

  const describeRates = ({ rates, unit }) => {
    const rate = findRate(rates, today, 1);
    return rate
      ? t(`payers.ratePer.${unit}`, { amount: format.toMoney(rate.cents) })
      : t('payers.noIndividualRate');
  };

  const renderTerms = terms => (
    <ListRow
      key={terms.id}
      leading={<IconTile icon="tag-outline" />}
      title={terms.serviceName}
      subtitle={joinText(
        [terms.procedureCode, ...terms.modifiers].join(' '),
        describeRates(terms),
      )}
      onPress={() => editTerms({ id: terms.id })}
    />
  );

  const renderPayer = payer => (
    <Screen
      title={payer.name}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('payers.edit')}
          onPress={() => navigation.navigate('PayerEditor', { id })}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('payers.addService')}
          onPress={() => editTerms({ payerId: id })}
        />
      }
    >
      <Card>
        <Row gap="xs" wraps>
          <ClaimFormatPill payer={payer} />
        </Row>
        <FactList facts={listFacts(payer)} />
      </Card>
      <Section title={t('payers.services')}>
        {payer.serviceTerms.map(renderTerms)}
        {payer.serviceTerms.length === 0 && (
          <EmptyState
            icon="tag-outline"
            title={t('payers.noServicesTitle')}
            message={t('payers.noServicesMessage')}
          />
        )}
      </Section>
    </Screen>
  );

  return (
    <QueryScreen title={t('payers.one')} query={query}>
      {renderPayer}
    </QueryScreen>
  );
};

export default PayerScreen;
