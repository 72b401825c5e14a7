import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Section from '../../../components/common/Section';
import RecordRows from '../../../components/records/client/RecordRows';
import { incidentType } from '../incidentType';
import { useUnreportedIncidents } from '../useDeadlines';
import IncidentRow from './IncidentRow';

const MAX_ROW_COUNT = 3;

const DeadlinesSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = useUnreportedIncidents();
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('incidents.unreported')}>
      <RecordRows
        recordType={incidentType}
        records={items.slice(0, MAX_ROW_COUNT)}
        RowComponent={IncidentRow}
      />
      {items.length > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          label={t('incidents.seeAllUnreported', { total: items.length })}
          onPress={() => navigation.navigate('UnreportedIncidents')}
        />
      )}
    </Section>
  );
};

export default DeadlinesSection;
