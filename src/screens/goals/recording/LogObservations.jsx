import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import { useFieldData } from '../../../hooks/useFieldData';
import EntryRow from './EntryRow';
import OwnLogObservations from './OwnLogObservations';

/** The device's copy of the user's own shift includes what hasn't been sent yet. */
const LogObservations = ({ log, shift }) => {
  const { t } = useTranslation();
  const isOnDevice = useFieldData().data?.shifts.some(
    ({ id }) => id === shift.id,
  );
  const isUnfinished = log.status === 'draft' || log.syncState;
  if (isOnDevice && isUnfinished && !log.voidedAt) {
    return <OwnLogObservations shift={shift} />;
  }
  return (
    log.observations?.length > 0 && (
      <Card title={t('goalTerms.observations')}>
        {log.observations.map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
    )
  );
};

export default LogObservations;
