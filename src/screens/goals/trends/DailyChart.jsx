import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// The package's root also imports a native gradient view, which browsers lack.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { addDays, countDays } from '../../../../rules/time';
import { addMovingAverages } from '../../../../rules/trends';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Row from '../../../components/common/Row';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, tones } from '../../../styles/theme';
import AxisLabels from './AxisLabels';
import ChartFrame from './ChartFrame';
import TickLabels from './TickLabels';

// A tick's label fits in this height at 200% text size.
const STEP_HEIGHT = 34;
const EDGE_SPACING = 6;
const MIN_DAYS_FOR_AVERAGE = 10;

/**
 * A dot for each of `days`, and a line that breaks at each date of `period` with
 * no data. With enough consecutive days, the line is their moving average.
 * `ticks` are evenly spaced `{ value, label }`, from the bottom up.
 */
const DailyChart = ({
  name,
  days,
  period,
  ticks,
  target,
  targetLabel,
  tone = 'brand',
  describeValue,
}) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const daysByDate = keyBy(addMovingAverages(days), 'date');
  const baseValue = ticks[0].value;
  const dates = range(countDays(period.from, period.to) + 1).map(offset =>
    addDays(period.from, offset),
  );
  const toPoints = field =>
    dates.map(date =>
      daysByDate[date] ? { value: daysByDate[date][field] - baseValue } : {},
    );
  const { color } = tones[tone];
  const consecutiveDays = days.filter(day => daysByDate[addDays(day.date, 1)]);
  const showsAverage = consecutiveDays.length >= MIN_DAYS_FOR_AVERAGE;

  function renderChart(plotWidth) {
    const spacing =
      (plotWidth - 2 * EDGE_SPACING) / Math.max(dates.length - 1, 1);
    return (
      <>
        <View style={[styles.plot, { height: ticks.length * STEP_HEIGHT }]}>
          <LineChart
            data={toPoints('value')}
            data2={showsAverage ? toPoints('movingAverage') : undefined}
            interpolateMissingValues={false}
            width={plotWidth - EDGE_SPACING}
            height={(ticks.length - 1) * STEP_HEIGHT}
            spacing={spacing}
            initialSpacing={EDGE_SPACING}
            endSpacing={EDGE_SPACING}
            disableScroll
            maxValue={ticks.at(-1).value - baseValue}
            noOfSections={ticks.length - 1}
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisExtraHeight={STEP_HEIGHT / 2}
            yAxisThickness={0}
            xAxisColor={palette.line}
            rulesType="solid"
            rulesColor={palette.line}
            color1={showsAverage ? 'transparent' : color}
            color2={color}
            thickness={2.5}
            hideDataPoints2
            dataPointsColor={showsAverage ? `${color}99` : color}
            dataPointsRadius={spacing < 5 ? 2 : 3}
            showReferenceLine1={target !== undefined}
            referenceLine1Position={target && target - baseValue}
            referenceLine1Config={{
              type: 'dashed',
              color: palette.good,
              thickness: 2,
              width: plotWidth,
            }}
          />
        </View>
        <AxisLabels
          labels={[period.from, period.to].map(date => format.toMonthDay(date))}
        />
        {showsAverage && (
          <AppText variant="small" isCentered>
            {t('trends.averageLine')}
          </AppText>
        )}
      </>
    );
  }

  const caption = targetLabel ? (
    <Row gap="xs">
      <Icon name="dots-horizontal" color={palette.good} />
      <AppText variant="label" tone="good">
        {targetLabel}
      </AppText>
    </Row>
  ) : (
    <AppText variant="label">{t('trends.byDay')}</AppText>
  );

  return (
    <ChartFrame
      name={name}
      caption={caption}
      columns={[t('goalTerms.day'), t('goalTerms.result')]}
      rows={days.map(day => [
        format.toDate(day.date),
        describeValue(day.value),
      ])}
      verticalAxis={<TickLabels ticks={ticks} stepHeight={STEP_HEIGHT} />}
      renderChart={renderChart}
    />
  );
};

const styles = StyleSheet.create({
  // Crops the room that the chart keeps for a label under every point.
  plot: { overflow: 'hidden' },
});

export default DailyChart;
