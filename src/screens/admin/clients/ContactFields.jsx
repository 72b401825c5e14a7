import Columns from '../../../components/common/Columns';
import CheckboxField from '../../../components/fields/CheckboxField';
import EmailField from '../../../components/fields/EmailField';
import { contentLanguageOptions } from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';
import LabelledField from '../components/LabelledField';

const ContactFields = ({ form, name }) => (
  <>
    <Columns minWidth={180}>
      <LabelledField form={form} name={`${name}.name`} autoCapitalize="words" />
      <LabelledField form={form} name={`${name}.relationship`} />
    </Columns>
    <Columns minWidth={180}>
      <LabelledField form={form} name={`${name}.phone`} inputMode="tel" />
      <LabelledField
        form={form}
        name={`${name}.language`}
        as={SelectField}
        options={contentLanguageOptions}
      />
    </Columns>
    <LabelledField form={form} name={`${name}.email`} as={EmailField} />
    <Columns minWidth={180} gap="xs">
      <LabelledField form={form} name={`${name}.guardian`} as={CheckboxField} />
      <LabelledField
        form={form}
        name={`${name}.emergency`}
        as={CheckboxField}
      />
    </Columns>
  </>
);

export default ContactFields;
