import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addressSchema } from '../../../../rules/schemas/address';
import {
  contactSchema,
  newClientSchema,
  sexes,
} from '../../../../rules/schemas/clients';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Screen from '../../../components/common/Screen';
import ChoiceField from '../../../components/fields/ChoiceField';
import DateField from '../../../components/fields/DateField';
import {
  contentLanguageOptions,
  toOptions,
} from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useRecordForm } from '../../../hooks/useRecordForm';
import CaseloadCard from '../caseloads/CaseloadCard';
import AddressFields from '../components/AddressFields';
import LabelledField from '../components/LabelledField';
import NameFields from '../components/NameFields';
import NewRecordBar from '../components/NewRecordBar';
import TextListField from '../components/TextListField';
import ContactFields from './ContactFields';
import DischargeCard from './DischargeCard';
import EntryListCard from './EntryListCard';
import MissingDetailsBanner from './MissingDetailsBanner';
import { useDuplicateCheck } from './useDuplicateCheck';

const emptyValues = {
  firstName: '',
  lastName: '',
  displayName: '',
  dob: null,
  sex: 'unknown',
  language: 'en',
  medicaidId: '',
  programCodes: [],
  diagnosisCodes: [],
  addresses: [],
  contacts: [],
  allergies: [],
  alerts: [],
  communication: '',
};
const emptyAddress = addressSchema.parse({});
const emptyContact = {
  name: '',
  ...contactSchema.omit({ name: true }).parse({}),
};
const codeInputProps = { autoCapitalize: 'characters', autoCorrect: false };

const ClientForm = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { form, save } = useRecordForm({
    path: '/clients',
    schema: newClientSchema,
    emptyValues,
    record: client,
    checkValues: useDuplicateCheck(),
    onSaved: ({ id }) =>
      client ? closeScreen() : navigation.replace('Client', { id }),
  });

  return (
    <Screen
      title={client?.displayName ?? t('admin.clients.add')}
      footer={
        client ? (
          <Button label={t('common.save')} onPress={save} />
        ) : (
          <NewRecordBar
            form={form}
            saveLabel={t('common.save')}
            onSave={save}
          />
        )
      }
    >
      {client && <MissingDetailsBanner client={client} />}
      <Card title={t('admin.clients.person')} icon="account-heart-outline">
        <NameFields form={form} />
        <Columns minWidth={180}>
          <LabelledField form={form} name="dob" as={DateField} isClearable />
          <LabelledField
            form={form}
            name="language"
            as={SelectField}
            options={contentLanguageOptions}
          />
        </Columns>
        <LabelledField
          form={form}
          name="sex"
          as={ChoiceField}
          options={toOptions(t, 'admin.clients.sexes', sexes)}
        />
      </Card>
      <Card
        title={t('admin.clients.coverage')}
        icon="shield-plus-outline"
        tone="good"
      >
        <LabelledField form={form} name="medicaidId" {...codeInputProps} />
        <TextListField form={form} name="programCodes" />
        <TextListField form={form} name="diagnosisCodes" {...codeInputProps} />
      </Card>
      <EntryListCard
        form={form}
        name="addresses"
        icon="map-marker-outline"
        emptyEntry={emptyAddress}
        renderFields={path => (
          <>
            <LabelledField
              form={form}
              name={`${path}.label`}
              placeholder={t('admin.address.labelExample')}
            />
            <AddressFields form={form} name={path} />
          </>
        )}
      />
      <EntryListCard
        form={form}
        name="contacts"
        icon="phone-outline"
        emptyEntry={emptyContact}
        renderFields={path => <ContactFields form={form} name={path} />}
      />
      <Card title={t('admin.clients.care')} icon="heart-pulse" tone="bad">
        <TextListField form={form} name="allergies" rows={2} />
        <TextListField form={form} name="alerts" rows={3} />
        <LabelledField form={form} name="communication" rows={3} />
      </Card>
      {client && <CaseloadCard client={client} />}
      {client && <DischargeCard client={client} />}
    </Screen>
  );
};

export default ClientForm;
