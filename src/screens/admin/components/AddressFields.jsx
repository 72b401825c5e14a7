import Columns from '../../../components/common/Columns';
import CoordinatesField from './CoordinatesField';
import LabelledField from './LabelledField';
import StateField from './StateField';

/** The fields of the address at the path `name` of `form`. */
const AddressFields = ({ form, name }) => (
  <>
    <LabelledField form={form} name={`${name}.line1`} autoCapitalize="words" />
    <Columns minWidth={180}>
      <LabelledField form={form} name={`${name}.line2`} />
      <LabelledField form={form} name={`${name}.city`} autoCapitalize="words" />
    </Columns>
    <Columns minWidth={180}>
      <LabelledField form={form} name={`${name}.state`} as={StateField} />
      <LabelledField
        form={form}
        name={`${name}.zip`}
        keyboardType="numbers-and-punctuation"
      />
    </Columns>
    <CoordinatesField form={form} name={name} />
  </>
);

export default AddressFields;
