import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { lazyWithPreload } from '../../../navigation/preloadedComponents';
import { listQueueEntries } from '../../../sync/queueEntries';
import { describeError } from '../../../utils/describeError';
import { getEntryTitle } from '../describeEntry';

const RefusalSheet = lazyWithPreload(() => import('./RefusalSheet'));

/** Shows the first refused write of one of `recordIds`, or by default of any record. */
const RefusalBanner = ({ recordIds }) => {
  const { t } = useTranslation();
  const { pending } = useOutboxItems();
  const [isOpen, setIsOpen] = useState(false);
  const item = pending.find(
    ({ refusal, recordId }) =>
      refusal && (!recordIds || recordIds.includes(recordId)),
  );
  if (!item) {
    return null;
  }
  const entries = listQueueEntries(pending);
  const entry = entries.find(({ items }) => items.includes(item));

  return (
    <Banner
      tone="bad"
      icon="cloud-alert"
      title={t('queue.notSent', { title: getEntryTitle(entry, t) })}
      message={describeError(item.refusal, t)}
    >
      <Button
        variant="secondary"
        label={t('queue.fix')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RefusalSheet
          entry={entry}
          entries={entries}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Banner>
  );
};

export default RefusalBanner;
