import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goalMeasures, promptLevels } from '../../../../rules/goals';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import { toOptions } from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';

const TargetFields = ({ form, isNew }) => {
  const { t } = useTranslation();
  const measure = useWatch({ control: form.control, name: 'measure' });
  const changeMeasure = value => {
    form.setValue('measure', value);
    form.setValue('target', null);
  };
  const targetProps =
    measure === 'prompting'
      ? {
          as: SelectField,
          options: toOptions(t, 'goalTerms.promptLevels', promptLevels),
        }
      : { as: NumberField, keyboardType: 'number-pad' };

  return (
    <>
      <SelectField
        label={t('goals.measure')}
        hint={t('goals.measureHint')}
        disabled={!isNew}
        options={Object.keys(goalMeasures).map(value => ({
          value,
          label: t(`goals.measures.${value}`),
        }))}
        value={measure}
        onChange={changeMeasure}
      />
      <FormField
        form={form}
        name="target"
        label={t(`goals.targets.${measure}`)}
        {...targetProps}
      />
    </>
  );
};

export default TargetFields;
