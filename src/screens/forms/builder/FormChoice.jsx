import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { localizeWording } from '../../../../rules/forms';
import { createStaffValuesSchema } from '../../../../rules/schemas/forms';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import FormField from '../../../components/fields/FormField';
import RecordIdField from '../../../components/fields/RecordIdField';
import { useFormatter } from '../../../hooks/useFormatter';
import { createFormSource } from '../pickerSources';

const lacksRequiredValues = ({ fields, values }) =>
  !createStaffValuesSchema(fields, { isDraft: false }).safeParse(values)
    .success;

const FormChoice = ({ form, chosenForm }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const source = createFormSource(format);
  const chosenName =
    chosenForm && localizeWording(chosenForm, i18n.language).name;
  const isIncomplete = useMemo(
    () => chosenForm && lacksRequiredValues(chosenForm),
    [chosenForm],
  );

  function adoptForm(pickedForm) {
    if (['', chosenName].includes(form.getValues('name'))) {
      form.setValue('name', pickedForm.name);
      form.clearErrors('name');
    }
    // One client's form must not go to another's family.
    if (pickedForm.clientId !== chosenForm?.clientId) {
      form.setValue('signers', []);
    }
  }

  return (
    <Stack gap="xs">
      <FormField
        form={form}
        name="formInstanceId"
        as={RecordIdField}
        label={t('forms.one')}
        source={source}
        initialText={
          chosenForm && source.getLabel({ ...chosenForm, name: chosenName })
        }
        onPick={adoptForm}
      />
      {isIncomplete && (
        <Banner tone="caution" message={t('workflows.formIncomplete')} />
      )}
      <Row>
        {chosenForm ? (
          <Button
            variant="text"
            icon="eye-outline"
            label={t('workflows.openForm')}
            onPress={() => navigation.navigate('Form', { id: chosenForm.id })}
          />
        ) : (
          <Button
            variant="text"
            icon="plus"
            label={t('workflows.fillNewForm')}
            onPress={() => navigation.replace('NewForm')}
          />
        )}
      </Row>
    </Stack>
  );
};

export default FormChoice;
