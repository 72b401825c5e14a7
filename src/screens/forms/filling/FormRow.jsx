import { useNavigation } from '@react-navigation/native';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import { formType } from '../recordTypes';
import FormPills from './FormPills';

const FormRow = ({ form, ...rowProps }) => {
  const navigation = useNavigation();
  const format = useFormatter();
  return (
    <ListRow
      leading={<IconTile icon={formType.icon} />}
      title={form.name}
      subtitle={joinText(
        form.clientName,
        format.toDate(form.submittedAt ?? form.createdAt),
      )}
      onPress={() => navigation.navigate('Form', { id: form.id })}
      {...rowProps}
    >
      <FormPills form={form} />
    </ListRow>
  );
};

export default FormRow;
