import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { newTaskSchema } from '../../../../rules/schemas/tasks';
import { canDeleteTask } from '../../../../rules/tasks';
import { useDeleteResource, useUpdateResource } from '../../../api/resourceApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import Screen from '../../../components/common/Screen';
import FormField from '../../../components/fields/FormField';
import {
  clientSource,
  staffSource,
} from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNewRecord } from '../../../hooks/useNewRecord';
import { useNotifier } from '../../../hooks/useNotifier';
import { useProfile } from '../../../hooks/useProfile';
import { joinLines, joinText } from '../../../utils/joinText';
import DueField from './DueField';
import TaskStatusCard from './TaskStatusCard';

// `assigneeId` and `clientId` hold the picked records until the form is sent.
const toRequestValues = values =>
  mapValues(values, value => value?.id ?? value);

const formSchema = z.preprocess(toRequestValues, newTaskSchema);

const getDefaultValues = task => ({
  title: task.title ?? '',
  note: task.note ?? '',
  dueAt: task.dueAt ?? null,
  assigneeId: { id: task.assigneeId, displayName: task.assigneeName },
  clientId: task.clientId
    ? { id: task.clientId, displayName: task.clientName }
    : null,
});

const describeTask = (
  format,
  { title, assigneeName, clientName, dueAt, note },
) =>
  joinLines(
    title,
    joinText(assigneeName, clientName, dueAt && format.toDateTime(dueAt)),
    note,
  );

/** `task` has no `id` while it is new. */
const TaskForm = ({ task, onReload }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const { user } = useProfile();
  const { notifySuccess } = useNotifier();
  const askConfirmation = useConfirmation();
  const format = useFormatter();
  const saveEdit = useConflictPrompt(async () =>
    describeTask(format, (await onReload()).data),
  );
  const { createRecord } = useNewRecord('/tasks');
  const updateResource = useUpdateResource();
  const deleteResource = useDeleteResource();
  const { id, incidentId } = task;
  const url = `/tasks/${id}`;
  const form = useDraftForm({
    draftKey: `task:${id ?? incidentId ?? 'new'}`,
    schema: formSchema,
    defaultValues: getDefaultValues(task),
  });

  const save = form.createSubmitHandler(async (values, { changes, base }) => {
    await (id
      ? saveEdit(data => updateResource({ url, data }), {
          changes,
          base: toRequestValues(base),
        })
      : createRecord({ ...values, incidentId }));
    notifySuccess(t('common.saved'));
    closeScreen();
  });

  const confirmDeletion = () =>
    askConfirmation({
      title: t('tasks.deleteTitle'),
      message: task.title,
      confirmLabel: t('common.delete'),
      isDestructive: true,
      async onConfirm() {
        await deleteResource(url);
        form.discardDraft();
        notifySuccess(t('tasks.deleted'));
        closeScreen();
      },
    });

  return (
    <Screen
      title={t(id ? 'tasks.task' : 'tasks.new')}
      actions={
        Boolean(id) &&
        canDeleteTask(user, task) && (
          <IconButton
            icon="trash-can-outline"
            label={t('tasks.delete')}
            onPress={confirmDeletion}
          />
        )
      }
      footer={<Button icon="check" label={t('common.save')} onPress={save} />}
    >
      {Boolean(id) && <TaskStatusCard task={task} />}
      {!isOnline && (
        <Banner icon="cloud-off-outline" message={t('tasks.offlineHint')} />
      )}
      {Boolean(incidentId) && <Banner message={t('tasks.followUpHint')} />}
      <Card>
        <FormField form={form} name="title" label={t('tasks.titleLabel')} />
        <FormField
          form={form}
          name="assigneeId"
          as={RecordPicker}
          source={staffSource}
          label={t('tasks.assignee')}
        />
        <FormField
          form={form}
          name="clientId"
          as={RecordPicker}
          source={clientSource}
          label={t('terms.labels.client')}
          emptyLabel={t('tasks.noClient')}
        />
        <FormField form={form} name="dueAt" as={DueField} />
        <FormField form={form} name="note" label={t('tasks.note')} rows={3} />
      </Card>
    </Screen>
  );
};

export default TaskForm;
