import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordPages } from '../../../api/recordsApi';
import Button from '../../../components/common/Button';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import QueryState from '../../../components/common/QueryState';
import Section from '../../../components/common/Section';
import Slot from '../../../components/common/Slot';
import { serviceLogType } from '../serviceLogType';
import ServiceLogRow from './ServiceLogRow';

const oldestSubmitted = {
  path: serviceLogType.path,
  status: 'submitted',
  direction: 'asc',
  limit: 3,
};

const PendingLogsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecordPages(oldestSubmitted);

  const renderLogs = ({ items }) =>
    items.length > 0 ? (
      <>
        {items.map(log => (
          <ServiceLogRow
            key={log.id}
            record={log}
            onPress={() => navigation.navigate('ServiceLog', { id: log.id })}
          />
        ))}
        <Button
          variant="secondary"
          label={t('serviceLogs.reviewAll')}
          onPress={() =>
            navigation.navigate('ServiceLogs', { status: 'submitted' })
          }
        />
      </>
    ) : (
      <ListRow
        leading={<IconTile icon="check-all" tone="good" />}
        title={t('serviceLogs.nonePending')}
      />
    );

  return (
    <Section title={t('serviceLogs.pendingApprovals')}>
      <QueryState query={query}>{renderLogs}</QueryState>
      <Slot name="home.approvals" />
    </Section>
  );
};

export default PendingLogsSection;
