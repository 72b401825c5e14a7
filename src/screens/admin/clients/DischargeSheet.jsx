import { useTranslation } from 'react-i18next';
import { dischargeSchema } from '../../../../rules/schemas/clients';
import { useDischargeClient } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import DateField from '../../../components/fields/DateField';
import { useNotifier } from '../../../hooks/useNotifier';
import { useToday } from '../../../hooks/useNow';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import LabelledField from '../components/LabelledField';

const DischargeSheet = ({ client, onClose }) => {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const dischargeClient = useDischargeClient();
  const form = useValidatedForm({
    schema: dischargeSchema,
    defaultValues: { dischargedOn: useToday() },
  });
  const discharge = form.createSubmitHandler(async values => {
    await dischargeClient({ id: client.id, ...values });
    notifySuccess(t('admin.clients.discharged'));
    onClose();
  });

  return (
    <Sheet
      title={t('admin.clients.dischargeTitle', { name: client.displayName })}
      footer={
        <Button
          variant="danger"
          label={t('admin.clients.discharge')}
          onPress={discharge}
        />
      }
      onClose={onClose}
    >
      <AppText>{t('admin.clients.dischargeMessage')}</AppText>
      <LabelledField form={form} name="dischargedOn" as={DateField} />
    </Sheet>
  );
};

export default DischargeSheet;
