import { describeForm } from '../../../../rules/forms';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import ClientRecordPills from '../../../components/records/client/ClientRecordPills';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import HistoryCard from '../../../components/records/HistoryCard';
import RecordNotice from '../../../components/records/RecordNotice';
import RemoveRecordButton from '../../../components/records/RemoveRecordButton';
import { useLocale } from '../../../hooks/useLocale';
import { usePermission } from '../../../hooks/useProfile';
import FieldValue from '../components/FieldValue';
import { formType } from '../recordTypes';
import WorkflowRows from '../workflows/WorkflowRows';
import ChooseSignersButton from './ChooseSignersButton';

const FormView = ({ record }) => {
  const locale = useLocale();
  const maySend = usePermission('form-manage') && !record.voidedAt;

  return (
    <Screen
      title={record.name}
      subtitle={record.clientName}
      actions={<ExportPdfButton url={`${formType.path}/${record.id}/pdf`} />}
      footer={maySend && <ChooseSignersButton formId={record.id} />}
    >
      <Row gap="xs" wraps>
        <ClientRecordPills record={record} />
      </Row>
      <RecordNotice record={record} />
      <WorkflowRows filters={{ formInstanceId: record.id }} />
      <Card>
        {describeForm(locale, record).map(field => (
          <FieldValue key={field.key} field={field} />
        ))}
      </Card>
      <HistoryCard record={record} />
      <RemoveRecordButton
        recordType={formType}
        record={record}
        voidMessage={locale.translate('forms.voidMessage')}
      />
    </Screen>
  );
};

export default FormView;
