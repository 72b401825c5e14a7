import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as createId } from 'uuid';
import { deadlinePresets } from '../../../../rules/deadlinePresets';
import { useCreateResource } from '../../../api/resourceApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import { useNotifier } from '../../../hooks/useNotifier';
import DeadlineRuleRow from './DeadlineRuleRow';

const isSameRule = ({ id, ...values }, storedRule) =>
  isEqual(values, pick(storedRule, Object.keys(values)));

/** Previews the example rules of a state, and adds those that aren't in `storedRules`. */
const PresetSheet = ({ storedRules, onClose }) => {
  const { t } = useTranslation();
  const createResource = useCreateResource();
  const { notifySuccess } = useNotifier();
  const [{ state, rules }, setPreset] = useState({ state: null, rules: [] });

  // The ids make a retry after a partial failure add only the missing rules.
  const toRule = ({ recipient, ...rule }) => ({
    id: createId(),
    name: t(`deadlineRules.recipients.${recipient}`),
    types: [],
    severities: [],
    countsFrom: 'discovery',
    ...rule,
  });

  async function addRules() {
    for (const rule of differenceWith(rules, storedRules, isSameRule)) {
      await createResource({ url: '/deadline-rules', data: rule });
    }
    notifySuccess(t('common.saved'));
    onClose();
  }

  return (
    <Sheet
      title={t('deadlineRules.usePreset')}
      onClose={onClose}
      footer={
        <Button label={t('common.add')} disabled={!state} onPress={addRules} />
      }
    >
      <AppText>{t('deadlineRules.presetMessage')}</AppText>
      <ChoiceField
        label={t('deadlineRules.state')}
        options={Object.keys(deadlinePresets).map(value => ({
          value,
          label: value,
        }))}
        value={state}
        onChange={value =>
          setPreset({ state: value, rules: deadlinePresets[value].map(toRule) })
        }
      />
      {rules.map(rule => (
        <DeadlineRuleRow key={rule.id} rule={rule} />
      ))}
    </Sheet>
  );
};

export default PresetSheet;
