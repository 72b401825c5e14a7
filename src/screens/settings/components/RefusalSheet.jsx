import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Sheet from '../../../components/common/Sheet';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { findDependentEntries } from '../../../sync/queueEntries';
import { describeError } from '../../../utils/describeError';
import {
  describeOrigin,
  getEntryTitle,
  getTypedValues,
  hasTypedText,
} from '../describeEntry';
import { getPickedValues, refusalFormSchema } from '../pickedFields';
import DiscardWarning from './DiscardWarning';
import RefusedFields from './RefusedFields';

/** It asks about discarding in place, since iOS can't show two sibling modals. */
const RefusalSheet = ({ entry, entries, onClose }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { outbox } = useWorkspace();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const form = useDraftForm({
    draftKey: `refusal:${entry.id}`,
    schema: refusalFormSchema,
    defaultValues: { ...getPickedValues(entry), ...getTypedValues(entry) },
  });
  const [{ label, refusal }] = entry.items;
  // One with text stays, and is refused in its turn, so that its author sees it.
  const dependentEntries = findDependentEntries(entries, entry).filter(
    dependentEntry => !hasTypedText(dependentEntry),
  );

  const sendAgain = form.createSubmitHandler(async (values, { changes }) => {
    await outbox.retryItems(entry.items, changes);
    onClose();
  });

  async function discard() {
    await outbox.discardItems(
      [entry, ...dependentEntries].flatMap(({ items }) => items),
    );
    form.discardDraft();
    onClose();
  }

  // Stacked, so that a double tap on Discard lands on Keep.
  const footer = isDiscarding ? (
    <>
      <Button
        variant="danger"
        label={t('queue.discardForGood')}
        onPress={discard}
      />
      <Button
        variant="text"
        label={t('queue.keep')}
        onPress={() => setIsDiscarding(false)}
      />
    </>
  ) : (
    <ButtonRow>
      <Button
        variant="danger"
        label={t('queue.discard')}
        onPress={() => setIsDiscarding(true)}
      />
      {refusal.code !== 'unreadable_item' && (
        <Button
          label={t(refusal.current ? 'queue.sendMine' : 'queue.sendAgain')}
          onPress={sendAgain}
        />
      )}
    </ButtonRow>
  );

  return (
    <Sheet title={getEntryTitle(entry, t)} footer={footer} onClose={onClose}>
      <AppText variant="label">{describeOrigin(entry, format)}</AppText>
      {isDiscarding ? (
        <DiscardWarning dependentEntries={dependentEntries} />
      ) : (
        <>
          <Banner
            tone="bad"
            title={describeError(refusal, t)}
            message={t([
              `queue.advice.${refusal.code}`,
              `queue.advice.${label.key}`,
              'queue.advice.other',
            ])}
          />
          <RefusedFields entry={entry} form={form} />
        </>
      )}
    </Sheet>
  );
};

export default RefusalSheet;
