import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  incidentReportSchema,
  refuseFutureTimes,
} from '../../../../rules/schemas/incidents';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { getNow } from '../../../hooks/useNow';
import { useSendAction } from '../../../hooks/useSendAction';
import { incidentType } from '../incidentType';

const schema = refuseFutureTimes(incidentReportSchema, ['at'], getNow);

const ReportSheet = ({ incident, deadline: { ruleId, name }, onClose }) => {
  const { t } = useTranslation();
  const sendAction = useSendAction(incidentType, incident.id);
  const [openedAt] = useState(getNow);
  const form = useDraftForm({
    draftKey: `incidentReport:${incident.id}:${ruleId}`,
    schema,
    defaultValues: { ruleId, at: openedAt, reference: '' },
  });
  const save = form.createSubmitHandler(async report => {
    await sendAction('report', report);
    onClose();
  });

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <AppText>{t('incidents.reportMessage')}</AppText>
      <FormField
        form={form}
        name="at"
        as={DateTimeField}
        label={t('incidents.reportedAt')}
      />
      <FormField
        form={form}
        name="reference"
        label={t('incidents.reference')}
      />
    </Sheet>
  );
};

export default ReportSheet;
