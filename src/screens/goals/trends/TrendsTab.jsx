import { useRoute } from '@react-navigation/native';
import { useTrendsQuery } from '../../../api/clientRecordApi';
import Columns from '../../../components/common/Columns';
import QueryState from '../../../components/common/QueryState';
import PeriodPicker from '../../../components/fields/PeriodPicker';
import { usePeriodChoice } from '../../../hooks/usePeriodChoice';
import BehaviorTrendCard from './BehaviorTrendCard';
import GoalTrendCard from './GoalTrendCard';
import IncidentTrendCard from './IncidentTrendCard';
import MoodTrendCard from './MoodTrendCard';

const presetNames = ['thirtyDays', 'ninetyDays', 'year', 'previousQuarter'];

const renderTrends = ({ from, to, goals, behaviors, mood, incidents }) => (
  <Columns minWidth={420} gap="lg">
    {goals.map(goal => (
      <GoalTrendCard key={goal.id} goal={goal} period={{ from, to }} />
    ))}
    {behaviors.map(behavior => (
      <BehaviorTrendCard key={behavior.id} behavior={behavior} />
    ))}
    <MoodTrendCard mood={mood} period={{ from, to }} />
    <IncidentTrendCard incidents={incidents} />
  </Columns>
);

/** The route may give the first period, as `from` and `to`. */
const TrendsTab = ({ client }) => {
  const choice = usePeriodChoice(presetNames, useRoute().params);
  const query = useTrendsQuery(
    { clientId: client.id, ...choice.period },
    { skip: Boolean(choice.error) },
  );
  return (
    <>
      <PeriodPicker choice={choice} />
      {!choice.error && <QueryState query={query}>{renderTrends}</QueryState>}
    </>
  );
};

export default TrendsTab;
