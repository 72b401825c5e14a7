import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { v7 as createId } from 'uuid';
import * as z from 'zod';
import { newTaskSchema } from '../../../../rules/schemas/tasks';
import { canDeleteTask } from '../../../../rules/tasks';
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
import { useNotifier } from '../../../hooks/useNotifier';
import { useProfile } from '../../../hooks/useProfile';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
} from '../../../sync/recordWrites';
import { joinLines, joinText } from '../../../utils/joinText';
import RefusalBanner from '../../settings/components/RefusalBanner';
import { taskType } from '../taskType';
import { useSendTaskWrite } from '../useSendTaskWrite';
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

const getNames = ({ assigneeId: assignee, clientId: client }) => ({
  assigneeName: assignee.displayName,
  clientName: client?.displayName ?? null,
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
  const { user } = useProfile();
  const { notifyQueued } = useNotifier();
  const askConfirmation = useConfirmation();
  const format = useFormatter();
  const saveEdit = useConflictPrompt(async () =>
    describeTask(format, (await onReload()).data),
  );
  const sendTaskWrite = useSendTaskWrite();
  const { id, incidentId } = task;
  const form = useDraftForm({
    draftKey: `task:${id ?? incidentId ?? 'new'}`,
    schema: formSchema,
    defaultValues: getDefaultValues(task),
  });

  function createTask(values) {
    const newTask = {
      id: createId(),
      status: 'open',
      createdBy: user.id,
      creatorName: user.displayName,
      ...getNames(form.getValues()),
    };
    return sendTaskWrite(
      buildCreateWrite(taskType, newTask, { ...values, incidentId }),
    );
  }

  function updateTask({ base, ...changes }) {
    return sendTaskWrite({
      ...buildUpdateWrite(taskType, task, { changes, base }),
      preview: { ...changes, ...getNames(form.getValues()) },
    });
  }

  const save = form.createSubmitHandler(async (values, { changes, base }) => {
    await (id
      ? saveEdit(updateTask, { changes, base: toRequestValues(base) })
      : createTask(values));
    notifyQueued(t('common.saved'));
    closeScreen();
  });

  const confirmDeletion = () =>
    askConfirmation({
      title: t('tasks.deleteTitle'),
      message: task.title,
      confirmLabel: t('common.delete'),
      isDestructive: true,
      async onConfirm() {
        await sendTaskWrite(buildDeleteWrite(taskType, task));
        form.discardDraft();
        notifyQueued(t('tasks.deleted'));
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
      <RefusalBanner recordIds={[id]} />
      {Boolean(id) && <TaskStatusCard task={task} />}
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
