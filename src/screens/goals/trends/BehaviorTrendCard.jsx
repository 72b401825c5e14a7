import { useTranslation } from 'react-i18next';
import { getFormatter } from '../../../../rules/formatter';
import { describeBehaviorFigures } from '../../../../rules/goals';
import { addMinutes } from '../../../../rules/time';
import { HOURS_PER_DAY_PART } from '../../../../rules/trends';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { useLocale } from '../../../hooks/useLocale';
import { behaviorAppearance } from '../appearances';
import BarChart from './BarChart';
import WeeklyChart from './WeeklyChart';

const AXIS_HOURS = [0, 12, 24];

const toUtcInstant = hour => addMinutes('2000-01-01', hour * 60);

const BehaviorTrendCard = ({ behavior }) => {
  const { t, i18n } = useTranslation();
  const locale = useLocale();
  const utcFormat = getFormatter(i18n.language, 'UTC');
  const { name, count, weeks, dayParts } = behavior;
  const { tone } = behaviorAppearance;

  return (
    <Card title={name} {...behaviorAppearance}>
      <AppText variant="caption">
        {describeBehaviorFigures(locale, behavior)}
      </AppText>
      {count > 0 && (
        <>
          <WeeklyChart subject={name} weeks={weeks} tone={tone} />
          <BarChart
            subject={name}
            title={t('trends.byTimeOfDay')}
            categoryTitle={t('common.time')}
            tone={tone}
            bars={dayParts.map(part => ({
              count: part.count,
              label: utcFormat.toTimeRange(
                toUtcInstant(part.startHour),
                toUtcInstant(part.startHour + HOURS_PER_DAY_PART),
              ),
            }))}
            axisLabels={AXIS_HOURS.map(hour =>
              utcFormat.toTime(toUtcInstant(hour)),
            )}
          />
        </>
      )}
    </Card>
  );
};

export default BehaviorTrendCard;
