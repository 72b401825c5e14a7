import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  describeTimes,
  hasClockInOpened,
  hasUnrecordedClient,
  isWorkable,
  joinClientNames,
} from '../../../../rules/occurrences';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import FactList from '../../../components/common/FactList';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow, useToday } from '../../../hooks/useNow';
import { usePermission } from '../../../hooks/useProfile';
import { space } from '../../../styles/theme';
import { joinLines, joinText } from '../../../utils/joinText';
import OccurrenceAvatar from '../components/OccurrenceAvatar';
import OccurrencePills from '../components/OccurrencePills';
import ShiftButton from '../components/ShiftButton';
import { getOccurrenceTitle } from '../describeOccurrence';
import { describeRule } from '../repeatRules';
import { useOwnOccurrences } from '../useOwnOccurrences';
import PlanActions from './PlanActions';

function describeAttendance(
  { t, format },
  { clients, shifts, absentClientIds, groupId },
) {
  const describeClient = ({ id, displayName }) => {
    const times = shifts
      .filter(shift => shift.clientId === id)
      .map(shift =>
        format.toTimeRange(shift.effectiveStart, shift.effectiveEnd),
      );
    const text =
      times.join(', ') ||
      (absentClientIds.includes(id) && t('scheduleTerms.outcomes.absent'));
    return text && joinText(groupId && displayName, text);
  };
  return joinLines(...clients.map(describeClient));
}

const OccurrenceDetails = ({ occurrence, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const mayManage = usePermission('schedule-manage');
  const mayWork = usePermission('work-record');
  const mayReview = usePermission('record-review');
  const now = useNow();
  const today = useToday();
  const ownOccurrence = useOwnOccurrences().data?.occurrences.find(
    ({ id }) => id === occurrence.id,
  );
  const { recurrence, ruleDate, clientIds, coworkers } = occurrence;
  const title = getOccurrenceTitle(occurrence);

  const facts = [
    { label: t('terms.labels.date'), value: format.toDay(occurrence.date) },
    {
      label: t('scheduleTerms.time'),
      value: describeTimes(format, occurrence),
    },
    { label: t('terms.labels.staff'), value: occurrence.staffName },
    {
      label: t('schedule.coworkers'),
      value: coworkers.map(each => each.staffName).join(', '),
    },
    {
      label: t('schedule.clients'),
      value: occurrence.title && joinClientNames(occurrence),
    },
    { label: t('terms.labels.service'), value: occurrence.serviceName },
    { label: t('schedule.site'), value: occurrence.siteName },
    {
      label: t('repeats.label'),
      value: recurrence && describeRule({ t, format }, recurrence, ruleDate),
    },
    {
      label: t('scheduleTerms.worked'),
      value: describeAttendance({ t, format }, occurrence),
      isWide: true,
    },
    { label: t('schedule.note'), value: occurrence.note, isWide: true },
  ];

  return (
    <Stack onAccessibilityEscape={onClose} style={styles.details}>
      <Row gap="md">
        <OccurrenceAvatar occurrence={occurrence} size={48} />
        <Stack gap="xs" fills>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <Row gap="xs" wraps>
            <OccurrencePills occurrence={occurrence} />
          </Row>
        </Stack>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {occurrence.needsCover && (
        <Banner
          tone="caution"
          message={t('schedule.needsCoverHint', { name: occurrence.staffName })}
        />
      )}
      <FactList facts={facts} />
      {mayWork &&
        ownOccurrence &&
        isWorkable(ownOccurrence) &&
        hasClockInOpened(occurrence, { today, now }) && (
          <ShiftButton occurrence={ownOccurrence} />
        )}
      {mayReview && hasUnrecordedClient(occurrence, now) && (
        <Button
          variant="secondary"
          icon="clock-plus-outline"
          label={t('visitEntry.enterThis')}
          onPress={() =>
            navigation.navigate('EnterVisit', {
              assignmentId: occurrence.assignmentId,
              occurrenceStart: occurrence.occurrenceStart,
            })
          }
        />
      )}
      {mayManage && <PlanActions occurrence={occurrence} onDone={onClose} />}
      {clientIds.length === 1 && (
        <Button
          variant="text"
          icon="image-multiple-outline"
          label={t('schedule.pictureSchedule')}
          onPress={() =>
            navigation.navigate('PictureSchedule', {
              clientId: clientIds[0],
              date: occurrence.date,
            })
          }
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ details: { padding: space.lg } });

export default OccurrenceDetails;
