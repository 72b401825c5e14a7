import DraftTool from './DraftTool';

/** Only an editor gives `sendChanges`. */
const RegenerateTool = ({ recordType, record, sendChanges, onGenerated }) =>
  sendChanges && record.aiGenerated ? (
    <DraftTool
      type={
        recordType.name === 'caseNote' ? record.type : recordType.composeType
      }
      record={record}
      sendChanges={sendChanges}
      onGenerated={onGenerated}
    />
  ) : null;

export default RegenerateTool;
