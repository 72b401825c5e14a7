import { Translation } from 'react-i18next';
import StatusPill from './StatusPill';

const appearances = {
  pending: { icon: 'cloud-upload-outline', tone: 'caution' },
  refused: { icon: 'cloud-alert', tone: 'bad' },
};

/** Marks a record that has unsent writes. It draws nothing for others. */
const SyncPill = ({ record: { syncState } }) =>
  syncState ? (
    <Translation>
      {t => (
        <StatusPill
          label={t(`sync.${syncState}`)}
          {...appearances[syncState]}
        />
      )}
    </Translation>
  ) : null;

export default SyncPill;
