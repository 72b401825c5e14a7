import { useTranslation } from 'react-i18next';
import { limits } from '../../../../rules/limits';
import TextField from '../../../components/fields/TextField';

/** It has no `maxLength`, which would cut pasted text without a word. */
const PromptField = ({ error, ...props }) => {
  const { t } = useTranslation();
  const counts = { length: props.value.length, limit: limits.promptLength };
  const isTooLong = counts.length > counts.limit;
  return (
    <TextField
      {...props}
      hint={t('assistant.counter', counts)}
      error={isTooLong ? t('assistant.overLimit', counts) : error}
    />
  );
};

export default PromptField;
