import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { suggestNextPeriod } from '../../../../rules/billing/periods';
import { newBillingCycleSchema } from '../../../../rules/schemas/billing';
import { useCreateResource } from '../../../api/resourceApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import PeriodFields from '../../../components/editors/PeriodFields';
import { useToday } from '../../../hooks/useNow';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const NewCycleSheet = ({ latestCycle, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createResource = useCreateResource();
  const form = useValidatedForm({
    schema: newBillingCycleSchema,
    defaultValues: suggestNextPeriod(latestCycle, useToday()),
  });
  const openCycle = form.createSubmitHandler(async data => {
    const { id } = await createResource({ url: '/billing-cycles', data });
    onClose();
    navigation.navigate('BillingCycle', { id });
  });

  return (
    <Sheet
      title={t('billing.newCycle')}
      onClose={onClose}
      footer={<Button label={t('billing.openCycle')} onPress={openCycle} />}
    >
      <AppText>{t('billing.newCycleMessage')}</AppText>
      <PeriodFields form={form} startName="periodStart" endName="periodEnd" />
    </Sheet>
  );
};

export default NewCycleSheet;
