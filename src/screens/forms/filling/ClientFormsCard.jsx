import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fillPermissions } from '../../../../rules/forms';
import { useFormPages, useWorkflowPages } from '../../../api/formsApi';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import LoadMoreButton from '../../../components/common/LoadMoreButton';
import QueryState from '../../../components/common/QueryState';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePermission } from '../../../hooks/useProfile';
import { workflowType } from '../recordTypes';
import WorkflowRow from '../workflows/WorkflowRow';
import FormRow from './FormRow';

const PAGE_SIZE = 4;

const ClientFormsCard = ({ client: { id: clientId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const mayFill = usePermission(fillPermissions);
  const query = useFormPages({ clientId, limit: PAGE_SIZE });
  const mayManage = usePermission('form-manage');
  const expiringConsents =
    useWorkflowPages({ clientId, status: 'expiring' }, { skip: !mayManage })
      .data?.items ?? [];
  if (!isOnline && !query.data) {
    return null;
  }

  const expiringFormIds = new Set(
    expiringConsents.map(workflow => workflow.formInstanceId),
  );
  const renderForms = ({ items }) => (
    <>
      {items.length === 0 && (
        <AppText tone="neutral">{t('forms.empty')}</AppText>
      )}
      {items
        .filter(form => !expiringFormIds.has(form.id))
        .map(form => (
          <FormRow key={form.id} form={form} isPlain />
        ))}
      <LoadMoreButton query={query} />
    </>
  );

  return (
    <Card
      title={t('forms.title')}
      icon={workflowType.icon}
      action={
        mayFill && (
          <IconButton
            icon="plus"
            label={t('forms.fill')}
            onPress={() => navigation.navigate('NewForm', { clientId })}
          />
        )
      }
    >
      {expiringConsents.map(workflow => (
        <WorkflowRow key={workflow.id} workflow={workflow} isPlain />
      ))}
      <QueryState query={query}>{renderForms}</QueryState>
    </Card>
  );
};

export default ClientFormsCard;
