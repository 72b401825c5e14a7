import { useTranslation } from 'react-i18next';
import { changeScopes } from '../../../../rules/schemas/schedule';
import ChoiceField from '../../../components/fields/ChoiceField';
import { toOptions } from '../../../components/fields/options';

const ScopeField = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('schedule.scope')}
      hint={t(`schedule.scopeHints.${value}`)}
      options={toOptions(t, 'schedule.scopes', changeScopes)}
      value={value}
      onChange={onChange}
    />
  );
};

export default ScopeField;
