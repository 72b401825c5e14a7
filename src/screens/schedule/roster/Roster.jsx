import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeTimes,
  hasUnrecordedClient,
} from '../../../../rules/occurrences';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import IconText from '../../../components/common/IconText';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow, useToday } from '../../../hooks/useNow';
import { locateFix } from '../../../sync/shiftWrites';
import RefusalBanner from '../../settings/components/RefusalBanner';
import LocationCheck from '../../shifts/components/LocationCheck';
import ManualVisitSheet from '../../shifts/components/ManualVisitSheet';
import { useLocationFix } from '../../shifts/useLocationFix';
import { toVisit } from '../../shifts/visitPlans';
import { listMembers } from './listMembers';
import MemberCard from './MemberCard';
import StaffTimeCard from './StaffTimeCard';
import { useRosterActions } from './useRosterActions';

const Roster = ({ occurrence }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { data: fieldData, refetch } = useFieldData();
  const fix = useLocationFix();
  const actions = useRosterActions(occurrence, fix);
  const members = listMembers(occurrence);
  const { present = [], clockedIn = [] } = groupBy(members, 'state');
  const isOver = useToday() > occurrence.endDate;
  const awaitsArrivals = !isOver && present.length > 0;
  const isRecordable = hasUnrecordedClient(occurrence, useNow());
  const [manualVisits, setManualVisits] = useState(null);
  const coworkerNames = occurrence.coworkers
    .map(each => each.staffName)
    .join(', ');
  const isPaidByShift = clockedIn.some(
    ({ shift }) => shift.staffId === occurrence.staffId,
  );
  const showsStaffTime =
    Boolean(occurrence.staffTime) ||
    (occurrence.coworkers.length > 0 && !isPaidByShift);
  const presentVisits = present.map(({ client }) =>
    toVisit(occurrence, client),
  );
  const farthest = maxBy(
    presentVisits.map(visit => locateFix(fieldData, visit, fix)),
    'distanceM',
  );

  const footer = (
    <ButtonRow>
      {clockedIn.length > 0 && (
        <Button
          variant={awaitsArrivals ? 'secondary' : 'primary'}
          icon="stop"
          label={t('roster.clockOutAll')}
          onPress={() => actions.clockOutMembers(clockedIn)}
        />
      )}
      {awaitsArrivals && (
        <Button
          icon="play"
          label={t('roster.clockInPresent', { count: present.length })}
          onPress={() => actions.clockInMembers(present)}
        />
      )}
      {isRecordable && (
        <Button
          variant={isOver && clockedIn.length === 0 ? 'primary' : 'secondary'}
          icon="pencil-outline"
          label={t('manualVisit.title')}
          onPress={() => setManualVisits(presentVisits)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={t('roster.title')}
      subtitle={describeTimes(format, occurrence)}
      footer={
        (awaitsArrivals || isRecordable || clockedIn.length > 0) && footer
      }
      onRefresh={refetch}
    >
      <RefusalBanner
        recordIds={[occurrence.id, ...occurrence.shifts.map(({ id }) => id)]}
      />
      <Card title={occurrence.serviceName} icon="account-group-outline">
        <Stack gap="xs">
          <IconText
            icon="account-check-outline"
            text={t('roster.headcount', {
              clockedIn: clockedIn.length,
              total: members.length,
            })}
          />
          <IconText icon="map-marker-outline" text={occurrence.siteName} />
          <IconText icon="note-text-outline" text={occurrence.note} />
          <IconText
            icon="account-multiple-outline"
            text={
              coworkerNames && t('roster.sharedWith', { names: coworkerNames })
            }
          />
        </Stack>
      </Card>
      {showsStaffTime && (
        <StaffTimeCard
          occurrence={occurrence}
          isOver={isOver}
          actions={actions}
        />
      )}
      {awaitsArrivals && <LocationCheck fix={fix} nearest={farthest ?? null} />}
      <Stack gap="sm">
        {members.map(member => (
          <MemberCard
            key={member.client.id}
            member={member}
            isOver={isOver}
            actions={actions}
          />
        ))}
      </Stack>
      {manualVisits && (
        <ManualVisitSheet
          visits={manualVisits}
          plannedTimes={occurrence}
          onClose={() => setManualVisits(null)}
        />
      )}
    </Screen>
  );
};

export default Roster;
