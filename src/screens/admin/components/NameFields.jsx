import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Columns from '../../../components/common/Columns';
import FormField from '../../../components/fields/FormField';

/** The display name follows the legal name until it is given a text of its own. */
const NameFields = ({ form }) => {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = form;
  const legalName = useWatch({ control, name: ['firstName', 'lastName'] })
    .join(' ')
    .trim();
  const lastLegalNameRef = useRef(legalName);
  useEffect(() => {
    if (getValues('displayName') === lastLegalNameRef.current) {
      setValue('displayName', legalName);
      clearErrors('displayName');
    }
    lastLegalNameRef.current = legalName;
  }, [legalName, getValues, setValue, clearErrors]);

  const renderField = (name, hint) => (
    <FormField
      form={form}
      name={name}
      label={t(`admin.fields.${name}`)}
      hint={hint}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
  return (
    <>
      <Columns minWidth={180}>
        {renderField('firstName')}
        {renderField('lastName')}
      </Columns>
      {renderField('displayName', t('admin.hints.displayName'))}
    </>
  );
};

export default NameFields;
