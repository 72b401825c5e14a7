import { useTranslation } from 'react-i18next';
import FormField from '../../../components/fields/FormField';

/** A `FormField` whose label is the text for the last part of `name`. */
const LabelledField = ({ name, ...props }) => {
  const { t } = useTranslation();
  return (
    <FormField
      name={name}
      label={t(`admin.fields.${name.split('.').at(-1)}`)}
      {...props}
    />
  );
};

export default LabelledField;
