import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useStartRecord } from '../../../components/records/client/useStartRecord';
import { usePermission } from '../../../hooks/useProfile';
import { caseNoteType } from '../../caseNotes/caseNoteType';
import { incidentType } from '../../incidents/incidentType';
import AuditPacketSheet from './AuditPacketSheet';

const ClientActions = ({ clientId }) => {
  const { t } = useTranslation();
  const canWrite = usePermission(['work-record', 'record-review']);
  const canExport = usePermission('record-review');
  const startNote = useStartRecord(caseNoteType);
  const startIncident = useStartRecord(incidentType);
  const [isExporting, setIsExporting] = useState(false);

  const renderButton = (label, icon, onPress) => (
    <Button variant="secondary" icon={icon} label={label} onPress={onPress} />
  );
  return (
    <>
      <ButtonRow>
        {canWrite &&
          renderButton(t('clients.newNote'), 'plus', () =>
            startNote({ clientId }),
          )}
        {canWrite &&
          renderButton(t('clients.newIncident'), 'plus', () =>
            startIncident({ clientId }),
          )}
        {canExport &&
          renderButton(t('auditPacket.title'), 'file-pdf-box', () =>
            setIsExporting(true),
          )}
      </ButtonRow>
      {isExporting && (
        <AuditPacketSheet
          clientId={clientId}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
};

export default ClientActions;
