import { useFormPages } from '../../../api/formsApi';
import FormRow from './FormRow';

const SHOWN_DRAFT_COUNT = 5;

const DraftFormRows = () => {
  const drafts =
    useFormPages({ status: 'draft', limit: SHOWN_DRAFT_COUNT }).data?.items ??
    [];
  return drafts.map(form => <FormRow key={form.id} form={form} />);
};

export default DraftFormRows;
