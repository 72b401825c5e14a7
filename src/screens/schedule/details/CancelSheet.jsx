import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTimes } from '../../../../rules/occurrences';
import { useCancelAssignment } from '../../../api/scheduleApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Sheet from '../../../components/common/Sheet';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import { joinText } from '../../../utils/joinText';
import ScopeField from '../components/ScopeField';
import { getOccurrenceTitle } from '../describeOccurrence';

const CancelSheet = ({ occurrence, onClose }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { notifySuccess } = useNotifier();
  const cancelAssignment = useCancelAssignment();
  const [scope, setScope] = useState('this');
  const { assignmentId, occurrenceStart } = occurrence;

  async function confirmCancellation() {
    await cancelAssignment({ assignmentId, occurrenceStart, scope });
    notifySuccess(t('scheduleTerms.statuses.cancelled'));
    onClose();
  }

  const footer = (
    <ButtonRow>
      <Button variant="text" label={t('schedule.keep')} onPress={onClose} />
      <Button
        variant="danger"
        label={t('schedule.confirmCancel')}
        onPress={confirmCancellation}
      />
    </ButtonRow>
  );

  return (
    <Sheet title={t('schedule.cancelTitle')} footer={footer} onClose={onClose}>
      <AppText>
        {joinText(
          getOccurrenceTitle(occurrence),
          format.toDay(occurrence.date),
          describeTimes(format, occurrence),
        )}
      </AppText>
      {occurrence.recurrence !== null && (
        <ScopeField value={scope} onChange={setScope} />
      )}
    </Sheet>
  );
};

export default CancelSheet;
