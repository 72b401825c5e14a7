import { useTranslation } from 'react-i18next';
import CheckboxField from '../../../components/fields/CheckboxField';
import DateField from '../../../components/fields/DateField';
import TextField from '../../../components/fields/TextField';
import SignatureField from './SignatureField';

/** The input for a template's `field`. `requiredText` replaces the word "required". */
const FieldInput = ({ field, requiredText, ...props }) => {
  const { t } = useTranslation();
  const label = field.required
    ? `${field.label} (${requiredText ?? t('forms.required')})`
    : field.label;

  switch (field.type) {
    case 'date':
      return <DateField {...props} label={label} isClearable />;
    case 'checkbox':
      return <CheckboxField {...props} label={label} />;
    case 'signature':
      return <SignatureField {...props} label={label} />;
    default:
      return (
        <TextField
          {...props}
          label={label}
          rows={field.multiline ? 3 : undefined}
        />
      );
  }
};

export default FieldInput;
