import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTimes } from '../../../../rules/occurrences';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import FormField from '../../../components/fields/FormField';
import { siteSource } from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNewRecord } from '../../../hooks/useNewRecord';
import { useNotifier } from '../../../hooks/useNotifier';
import { joinLines, joinText } from '../../../utils/joinText';
import ScopeField from '../components/ScopeField';
import { getOccurrenceDetail, getOccurrenceTitle } from '../describeOccurrence';
import { describeRule } from '../repeatRules';
import { useSaveAssignment } from '../useSaveAssignment';
import { assignmentFormSchema, toPlan } from './formValues';
import PeopleCard from './PeopleCard';
import PictureField from './PictureField';
import TimesCard from './TimesCard';

const describePlan = ({ t, format }, occurrence) =>
  joinLines(
    getOccurrenceTitle(occurrence),
    joinText(getOccurrenceDetail(occurrence), occurrence.siteName),
    joinText(format.toDay(occurrence.date), describeTimes(format, occurrence)),
    occurrence.recurrence &&
      describeRule({ t, format }, occurrence.recurrence, occurrence.ruleDate),
    occurrence.note,
  );

/** Changes `occurrence`, or without one creates an assignment. */
const AssignmentForm = ({
  title,
  draftKey,
  defaultValues,
  occurrence,
  onReload,
}) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { notifySuccess } = useNotifier();
  const saveAssignment = useSaveAssignment();
  const format = useFormatter();
  const saveEdit = useConflictPrompt(async () =>
    describePlan({ t, format }, (await onReload()).data),
  );
  const form = useDraftForm({
    draftKey,
    schema: assignmentFormSchema,
    defaultValues,
  });
  const { id: newId, createRecord } = useNewRecord('/assignments');
  const [scope, setScope] = useState('this');
  const isInSeries = Boolean(occurrence?.recurrence);
  const hasOwnRule = !isInSeries || scope !== 'this';

  const createAssignment = plan =>
    createRecord(plan, {
      create: saveAssignment,
      update: changes => saveAssignment({ ...changes, assignmentId: newId }),
    });

  function saveChanges(edit) {
    const target = {
      ...pick(occurrence, 'assignmentId', 'occurrenceStart'),
      scope,
    };
    const changes = hasOwnRule
      ? edit.changes
      : omit(edit.changes, 'recurrence');
    const base = pick(
      toPlan({ ...defaultValues, ...edit.base }),
      Object.keys(changes),
    );
    return saveEdit(patch => saveAssignment({ ...target, ...patch }), {
      changes,
      base,
    });
  }

  const save = form.createSubmitHandler(async (plan, edit) => {
    await (occurrence ? saveChanges(edit) : createAssignment(plan));
    notifySuccess(t('common.saved'));
    closeScreen();
  });

  return (
    <Screen
      title={title}
      footer={<Button icon="check" label={t('common.save')} onPress={save} />}
    >
      {isInSeries && (
        <Card>
          <ScopeField value={scope} onChange={setScope} />
        </Card>
      )}
      <PeopleCard form={form} isNew={!occurrence} />
      <TimesCard form={form} showsRepeat={hasOwnRule} />
      <Card title={t('schedule.details')} icon="note-text-outline">
        <FormField
          form={form}
          name="siteId"
          as={RecordPicker}
          source={siteSource}
          label={t('schedule.site')}
          emptyLabel={t('schedule.noSite')}
        />
        <FormField form={form} name="picture" as={PictureField} />
        <FormField
          form={form}
          name="note"
          label={t('schedule.note')}
          rows={3}
        />
      </Card>
    </Screen>
  );
};

export default AssignmentForm;
