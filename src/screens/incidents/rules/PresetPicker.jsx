import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { deadlinePresets } from '../../../../rules/deadlinePresets';
import { useCreateItem } from '../../../api/clientRecordApi';
import SelectField from '../../../components/fields/SelectField';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useRuleDescription } from './useRuleDescription';

/** Adds the example rules of a state. */
const PresetPicker = () => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const createItem = useCreateItem();
  const { describeLimit } = useRuleDescription();

  function confirmPreset(state) {
    // The ids make a retry after a partial failure add only the missing rules.
    const rules = deadlinePresets[state].map(({ recipient, ...rule }) => ({
      ...rule,
      id: createId(),
      name: t(`deadlineRules.recipients.${recipient}`),
    }));
    askConfirmation({
      title: t('deadlineRules.presetTitle', { state }),
      message: [
        ...rules.map(rule => `${rule.name}: ${describeLimit(rule)}`),
        t('deadlineRules.presetMessage'),
      ].join('\n\n'),
      confirmLabel: t('common.add'),
      async onConfirm() {
        for (const rule of rules) {
          await createItem({ path: '/deadline-rules', ...rule });
        }
      },
    });
  }

  return (
    <SelectField
      isChip
      icon="map-outline"
      label={t('deadlineRules.state')}
      placeholder={t('deadlineRules.usePreset')}
      options={Object.keys(deadlinePresets).map(state => ({
        value: state,
        label: state,
      }))}
      onChange={confirmPreset}
    />
  );
};

export default PresetPicker;
