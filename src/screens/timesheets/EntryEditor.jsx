import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { newTimesheetEntrySchema } from '../../../rules/schemas/timesheets';
import { getEntryKind, manualEntryKinds } from '../../../rules/timesheets';
import { useEntryQuery } from '../../api/timesheetsApi';
import Card from '../../components/common/Card';
import ResourceEditor from '../../components/editors/ResourceEditor';
import { withEditedRecord } from '../../components/editors/withEditedRecord';
import ChoiceField from '../../components/fields/ChoiceField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import { useDraftForm } from '../../hooks/useDraftForm';
import DurationField from './components/DurationField';
import { entryIcons } from './timesheetType';

const EntryEditor = ({ record: entry, date = null }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm({
    draftKey: `timesheetEntry:${entry?.id ?? 'new'}`,
    schema: newTimesheetEntrySchema,
    defaultValues: {
      serviceCode: entry ? getEntryKind(entry) : null,
      date: entry?.date ?? date,
      minutes: entry?.minutes ?? null,
      note: entry?.note ?? '',
    },
  });

  return (
    <ResourceEditor
      title={entry ? t('timesheets.editEntry') : t('timesheets.newEntry')}
      form={form}
      path="/timesheet-entries"
      id={entry?.id}
      deleteTitle={t('timesheets.deleteEntry')}
      onCreated={created =>
        navigation.popTo('Timesheets', { date: created.date })
      }
    >
      <Card>
        <FormField
          form={form}
          name="serviceCode"
          as={ChoiceField}
          label={t('timesheets.entryKind')}
          hint={t('timesheets.entryKindHint')}
          options={manualEntryKinds.map(value => ({
            value,
            icon: entryIcons[value],
            label: t(`timesheets.kinds.${value}`),
          }))}
        />
        <FormField
          form={form}
          name="date"
          as={DateField}
          label={t('common.date')}
        />
        <FormField form={form} name="minutes" as={DurationField} />
        <FormField
          form={form}
          name="note"
          label={t('timesheets.note')}
          rows={2}
        />
      </Card>
    </ResourceEditor>
  );
};

export default withEditedRecord(EntryEditor, useEntryQuery);
