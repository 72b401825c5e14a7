import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { bodySides } from '../../../../rules/bodyOutline';
import { describeBodyRegion, injuryKinds } from '../../../../rules/incidents';
import { injurySchema } from '../../../../rules/schemas/incidents';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Sheet from '../../../components/common/Sheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import FormField from '../../../components/fields/FormField';
import { toOptions } from '../../../components/fields/options';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import RegionPicker from './RegionPicker';

/** Two steps: the place on the figure, then the kind of injury. */
const InjurySheet = ({ injuries, onAdd, onClose }) => {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: injurySchema,
    defaultValues: { side: 'front', region: null, kind: null, note: '' },
  });
  const { side, region } = useWatch({ control: form.control });
  const setRegion = value => form.setValue('region', value);
  const add = form.createSubmitHandler(injury => {
    onAdd(injury);
    onClose();
  });

  if (!region) {
    return (
      <Sheet title={t('incidents.injuryPlace')} onClose={onClose}>
        <ChoiceField
          options={toOptions(t, 'incidentTerms.sides', bodySides)}
          value={side}
          onChange={value => form.setValue('side', value)}
        />
        <RegionPicker side={side} injuries={injuries} onSelect={setRegion} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={describeBodyRegion(t, { side, region })}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={() => setRegion(null)}
          />
          <Button label={t('common.add')} onPress={add} />
        </ButtonRow>
      }
    >
      <FormField
        form={form}
        name="kind"
        as={ChoiceField}
        label={t('incidents.injuryKind')}
        options={toOptions(t, 'incidentTerms.injuryKinds', injuryKinds)}
      />
      <FormField form={form} name="note" label={t('incidents.injuryNote')} />
    </Sheet>
  );
};

export default InjurySheet;
