import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { describeObservation, intensityLevels } from '../../../../rules/goals';
import { behaviorDetailsSchema } from '../../../../rules/schemas/goals';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import { toOptions } from '../../../components/fields/options';
import { useStartRecord } from '../../../components/records/client/useStartRecord';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useLocale } from '../../../hooks/useLocale';
import { joinLines } from '../../../utils/joinText';
import { incidentType } from '../../incidents/incidentType';

const textFields = ['antecedent', 'intervention'];

const BehaviorDetailsSheet = ({ entry, onSave, onClose }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const startIncident = useStartRecord(incidentType);
  const form = useDraftForm({
    draftKey: `observation:${entry.id}`,
    schema: behaviorDetailsSchema,
    defaultValues: {
      durationMinutes: null,
      antecedent: null,
      intervention: null,
      ...pick(entry, 'value', 'durationMinutes', textFields),
    },
  });
  const save = form.createSubmitHandler(async (values, edit) => {
    await onSave(edit);
    onClose();
  });

  async function saveAndStartIncident() {
    const { subject, result, details } = describeObservation(locale, {
      ...entry,
      ...form.getValues(),
    });
    await save();
    await startIncident({
      clientId: entry.clientId,
      text: joinLines(`${subject}: ${result}`, ...details),
    });
  }

  return (
    <Sheet
      title={entry.behavior.name}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField
        form={form}
        name="value"
        as={ChoiceField}
        label={t('behaviors.intensity')}
        options={toOptions(t, 'goalTerms.intensities', intensityLevels)}
      />
      <FormField
        form={form}
        name="durationMinutes"
        as={NumberField}
        keyboardType="number-pad"
        label={t('behaviors.duration')}
      />
      {textFields.map(name => (
        <FormField
          key={name}
          form={form}
          name={name}
          label={t(`goalTerms.${name}`)}
          rows={2}
        />
      ))}
      <Button
        variant="text"
        icon={incidentType.icon}
        label={t('behaviors.reportIncident')}
        onPress={saveAndStartIncident}
      />
    </Sheet>
  );
};

export default BehaviorDetailsSheet;
