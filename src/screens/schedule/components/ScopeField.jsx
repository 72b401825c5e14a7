import { useTranslation } from 'react-i18next';
import { changeScopes } from '../../../../rules/schemas/schedule';
import ChoiceField from '../../../components/fields/ChoiceField';

const ScopeField = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('schedule.scope')}
      hint={t(`schedule.scopeHints.${value}`)}
      options={changeScopes.map(scope => ({
        value: scope,
        label: t(`schedule.scopes.${scope}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};

export default ScopeField;
