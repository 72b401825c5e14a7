import ItemSheet from '../../../components/editors/ItemSheet';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const CodeEntrySheet = ({ schema, item, renderFields, ...sheetProps }) => {
  const form = useValidatedForm({ schema, defaultValues: item });
  return (
    <ItemSheet {...sheetProps} form={form}>
      {renderFields(form)}
    </ItemSheet>
  );
};

export default CodeEntrySheet;
