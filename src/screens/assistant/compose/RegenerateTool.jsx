import DraftTool from './DraftTool';

/** Only an editor gives `sendChanges`. */
const RegenerateTool = ({ recordType, record, sendChanges }) =>
  sendChanges && record.aiGenerated ? (
    <DraftTool
      type={
        recordType.name === 'caseNote' ? record.type : recordType.composeType
      }
      record={record}
      sendChanges={sendChanges}
    />
  ) : null;

export default RegenerateTool;
