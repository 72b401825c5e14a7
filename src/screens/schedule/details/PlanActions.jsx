import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import { staffSource } from '../../../components/fields/pickerSources';
import RecordPickerSheet from '../../../components/fields/RecordPickerSheet';
import { useAction } from '../../../hooks/useAction';
import { useNotifier } from '../../../hooks/useNotifier';
import { isShiftOfOccurrence } from '../../shifts/visitPlans';
import { useSaveAssignment } from '../useSaveAssignment';
import CancelSheet from './CancelSheet';

/** What a scheduler can do with an occurrence. `onDone` follows a saved change. */
const PlanActions = ({ occurrence, onDone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifySuccess } = useNotifier();
  const saveAssignment = useSaveAssignment();
  const [openDialog, setOpenDialog] = useState(null);
  const identity = pick(occurrence, 'assignmentId', 'occurrenceStart');
  const isWorked =
    Boolean(occurrence.staffTime) ||
    occurrence.shifts.some(shift => isShiftOfOccurrence(shift, occurrence));
  const isChangeable = !isWorked && !occurrence.cancelled;
  const closeDialog = () => setOpenDialog(null);

  async function saveChange(changes, message) {
    await saveAssignment({ ...identity, scope: 'this', ...changes });
    notifySuccess(message);
    onDone();
  }
  const [handOver, isHandingOver] = useAction(({ id, displayName: name }) => {
    closeDialog();
    return saveChange({ staffId: id }, t('schedule.handedOver', { name }));
  });

  return (
    <>
      <Columns minWidth={150} gap="sm">
        {isChangeable && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('AssignmentEditor', identity)}
          />
        )}
        {isChangeable && occurrence.staffId !== null && (
          <Button
            variant="secondary"
            icon="account-switch-outline"
            label={t('schedule.handOver')}
            disabled={isHandingOver}
            onPress={() => setOpenDialog('handOver')}
          />
        )}
        {!occurrence.cancelled && (
          <Button
            variant="secondary"
            icon="account-plus-outline"
            label={t('schedule.addStaff')}
            onPress={() =>
              navigation.navigate('AssignmentEditor', {
                ...identity,
                mode: 'copy',
              })
            }
          />
        )}
        {isChangeable && (
          <Button
            variant="danger"
            icon="calendar-remove-outline"
            label={t('schedule.cancel')}
            onPress={() => setOpenDialog('cancel')}
          />
        )}
        {!isWorked && occurrence.cancelled && (
          <Button
            variant="secondary"
            icon="restore"
            label={t('schedule.restore')}
            onPress={() =>
              saveChange({ cancelled: false }, t('schedule.restored'))
            }
          />
        )}
      </Columns>
      {openDialog === 'handOver' && (
        <RecordPickerSheet
          title={t('schedule.handOverTitle')}
          source={staffSource}
          selectedRecords={[{ id: occurrence.staffId }]}
          onSelect={handOver}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'cancel' && (
        <CancelSheet occurrence={occurrence} onClose={closeDialog} />
      )}
    </>
  );
};

export default PlanActions;
