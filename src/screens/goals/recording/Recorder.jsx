import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import { useFieldData } from '../../../hooks/useFieldData';
import { behaviorAppearance, goalAppearance } from '../appearances';
import BehaviorRecorder from './BehaviorRecorder';
import EditableEntryList from './EditableEntryList';
import GoalRecorder from './GoalRecorder';
import MoodPicker from './MoodPicker';
import { useObservations } from './useObservations';

/** One-tap recording for `shift`, or without one for `clientId`. */
const Recorder = ({ shift, clientId = shift.clientId }) => {
  const { t } = useTranslation();
  const { data: fieldData } = useFieldData();
  const observations = useObservations({ clientId, shift });
  const { entries, addEntry } = observations;
  const isForClient = item => item.clientId === clientId;
  const goals = fieldData.goals.filter(isForClient);
  const behaviors = fieldData.behaviors.filter(isForClient);

  return (
    <>
      <Card title={t('goals.moodQuestion')}>
        <MoodPicker
          value={entries.findLast(entry => entry.kind === 'mood')?.value}
          onChange={value => addEntry({ kind: 'mood', value })}
        />
      </Card>
      {goals.length > 0 && (
        <Card title={t('goals.title')} {...goalAppearance}>
          {goals.map(goal => (
            <GoalRecorder
              key={goal.id}
              goal={goal}
              entries={entries.filter(entry => entry.goalId === goal.id)}
              onRecord={value => addEntry({ kind: 'goal', goal, value })}
            />
          ))}
        </Card>
      )}
      {behaviors.length > 0 && (
        <Card title={t('behaviors.title')} {...behaviorAppearance}>
          {behaviors.map(behavior => (
            <BehaviorRecorder
              key={behavior.id}
              behavior={behavior}
              entries={entries.filter(
                entry => entry.behaviorId === behavior.id,
              )}
              onRecord={value =>
                addEntry({ kind: 'behavior', behavior, value })
              }
            />
          ))}
        </Card>
      )}
      {entries.length > 0 && (
        <Card title={t('goals.recorded')}>
          <EditableEntryList observations={observations} />
        </Card>
      )}
    </>
  );
};

export default Recorder;
