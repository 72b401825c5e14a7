import DraftTool from './DraftTool';

const FormTool = props => <DraftTool {...props} type="form" />;

export default FormTool;
