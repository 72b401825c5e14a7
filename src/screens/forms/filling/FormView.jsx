import { describeForm } from '../../../../rules/forms';
import { useWorkflowPages } from '../../../api/formsApi';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import ExportPdfButton from '../../../components/records/ExportPdfButton';
import HistoryCard from '../../../components/records/HistoryCard';
import RecordNotice from '../../../components/records/RecordNotice';
import RemoveRecordButton from '../../../components/records/RemoveRecordButton';
import { useLocale } from '../../../hooks/useLocale';
import { usePermission } from '../../../hooks/useProfile';
import FieldValue from '../components/FieldValue';
import { formType } from '../recordTypes';
import WorkflowRow from '../workflows/WorkflowRow';
import ChooseSignersButton from './ChooseSignersButton';
import FormPills from './FormPills';

const FormView = ({ record }) => {
  const locale = useLocale();
  const mayManage = usePermission('form-manage');
  const workflows =
    useWorkflowPages({ formInstanceId: record.id }, { skip: !mayManage }).data
      ?.items ?? [];

  return (
    <Screen
      title={record.name}
      subtitle={record.clientName}
      actions={<ExportPdfButton url={`${formType.path}/${record.id}/pdf`} />}
      footer={
        mayManage &&
        !record.voidedAt && <ChooseSignersButton formId={record.id} />
      }
    >
      <Row gap="xs" wraps>
        <FormPills form={record} />
      </Row>
      <RecordNotice record={record} />
      {workflows.map(workflow => (
        <WorkflowRow key={workflow.id} workflow={workflow} />
      ))}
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
