import DraftTool from './DraftTool';

const FormTool = ({ record, sendChanges }) => (
  <DraftTool type="form" record={record} sendChanges={sendChanges} />
);

export default FormTool;
