import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Stack from '../../../components/common/Stack';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines } from '../../../utils/joinText';
import CountdownPill from '../components/CountdownPill';
import { useDeadlineCalculator } from '../useDeadlines';
import ReportSheet from './ReportSheet';

const DeadlinesCard = ({ incident }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const deadlines = useDeadlineCalculator()(incident);
  const [selectedDeadline, setSelectedDeadline] = useState(null);
  if (deadlines.length + incident.reports.length === 0) {
    return null;
  }

  const renderDeadline = deadline => (
    <Stack key={deadline.ruleId} gap="sm">
      <ListRow
        isPlain
        title={deadline.name}
        subtitle={t('incidentTerms.dueOn', {
          time: format.toDateTime(deadline.dueAt),
        })}
      >
        <CountdownPill dueAt={deadline.dueAt} />
      </ListRow>
      {!incident.syncState && (
        <Button
          variant="secondary"
          icon="check"
          label={t('incidents.markReported')}
          onPress={() => setSelectedDeadline(deadline)}
        />
      )}
    </Stack>
  );
  const renderReport = ({ ruleId, name, dueAt, at, staffName, reference }) => (
    <ListRow
      key={ruleId}
      isPlain
      title={name}
      subtitle={joinLines(
        t('incidentTerms.reportedOn', {
          time: format.toDateTime(at),
          name: staffName,
        }),
        reference,
      )}
    >
      <StatusPill
        icon="check-circle-outline"
        tone={at <= dueAt ? 'good' : 'caution'}
        label={t(at <= dueAt ? 'incidents.onTime' : 'incidents.late')}
      />
    </ListRow>
  );

  return (
    <Card
      title={t('incidentTerms.labels.deadlines')}
      icon="timer-alert-outline"
      tone={deadlines.length > 0 ? 'caution' : 'good'}
    >
      {deadlines.map(renderDeadline)}
      {incident.reports.map(renderReport)}
      {selectedDeadline && (
        <ReportSheet
          incident={incident}
          deadline={selectedDeadline}
          onClose={() => setSelectedDeadline(null)}
        />
      )}
    </Card>
  );
};

export default DeadlinesCard;
