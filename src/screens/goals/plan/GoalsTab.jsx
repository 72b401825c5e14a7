import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeGoalTarget } from '../../../../rules/goals';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import IconText from '../../../components/common/IconText';
import { useLocale } from '../../../hooks/useLocale';
import { usePermission } from '../../../hooks/useProfile';
import { useClientFieldData } from '../../clients/useClientFieldData';
import GoalProgress from './GoalProgress';
import PlanSection from './PlanSection';
import { behaviorType, goalType } from './planTypes';
import { useRecentTrends } from './useRecentTrends';

const GoalsTab = ({ client: { id: clientId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const fieldData = useClientFieldData(clientId);
  const canRecord = usePermission('work-record') && Boolean(fieldData);
  const { data: trends } = useRecentTrends(clientId);

  function renderGoalDetails(goal) {
    const figures = trends?.goals.find(({ id }) => id === goal.id);
    return (
      <>
        <IconText
          icon="flag-checkered"
          text={describeGoalTarget(locale, goal)}
        />
        {figures && goal.active && <GoalProgress figures={figures} />}
      </>
    );
  }

  function renderBehaviorDetails(behavior) {
    const figures = trends?.behaviors.find(({ id }) => id === behavior.id);
    const text =
      figures && t('behaviors.recentCount', { count: figures.count });
    return <IconText icon="chart-bar" text={text} />;
  }

  return (
    <>
      {canRecord && (
        <Button
          variant="secondary"
          icon="gesture-tap"
          label={t('goals.record')}
          onPress={() =>
            navigation.navigate('Observations', {
              clientId,
              shiftId: fieldData.runningShifts.find(
                shift => shift.clientId === clientId,
              )?.id,
            })
          }
        />
      )}
      <Columns minWidth={340} gap="xl">
        <PlanSection
          planType={goalType}
          clientId={clientId}
          renderDetails={renderGoalDetails}
        />
        <PlanSection
          planType={behaviorType}
          clientId={clientId}
          renderDetails={renderBehaviorDetails}
        />
      </Columns>
    </>
  );
};

export default GoalsTab;
