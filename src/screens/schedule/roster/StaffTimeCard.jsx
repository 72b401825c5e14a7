import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isStaffTimeMissing,
  listWorkedSpans,
} from '../../../../rules/staffTimes';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import SyncPill from '../../../components/common/SyncPill';
import { useFormatter } from '../../../hooks/useFormatter';
import StaffTimeSheet from './StaffTimeSheet';

/** The worker's own paid time in a shared group. `actions` come from `useRosterActions`. */
const StaffTimeCard = ({ occurrence, isOver, actions }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const { staffTime, status } = occurrence;
  const isMissing = isStaffTimeMissing(occurrence);
  const isRecorded =
    status === 'done' && listWorkedSpans(occurrence).length > 0;

  return (
    <Card
      title={t('staffTime.title')}
      icon="account-clock-outline"
      tone={isMissing ? 'caution' : 'brand'}
    >
      {staffTime ? (
        <Row wraps>
          <AppText variant="strong">
            {staffTime.running
              ? t('roster.since', {
                  time: format.toTime(staffTime.effectiveStart),
                })
              : format.toTimeRange(
                  staffTime.effectiveStart,
                  staffTime.effectiveEnd,
                )}
          </AppText>
          <SyncPill record={staffTime} />
        </Row>
      ) : (
        <AppText variant="caption">
          {t(isRecorded ? 'staffTime.recordedHint' : 'staffTime.hint')}
        </AppText>
      )}
      <ButtonRow>
        {!staffTime && !isOver && status !== 'done' && (
          <Button
            variant={isMissing ? 'primary' : 'secondary'}
            label={t('staffTime.start')}
            onPress={actions.startStaffTime}
          />
        )}
        {staffTime?.running && (
          <Button
            variant="secondary"
            label={t('staffTime.end')}
            onPress={actions.endStaffTime}
          />
        )}
        <Button
          variant="text"
          label={t(staffTime ? 'staffTime.change' : 'staffTime.enter')}
          onPress={() => setIsEditing(true)}
        />
      </ButtonRow>
      {isEditing && (
        <StaffTimeSheet
          occurrence={occurrence}
          onSave={actions.saveStaffTime}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
};

export default StaffTimeCard;
