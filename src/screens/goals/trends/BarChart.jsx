// Drawn in SVG: gifted-charts' BarChart needs a native gradient view, which the
// browser build lacks.
import { useTranslation } from 'react-i18next';
import Svg, { G, Rect, Text } from 'react-native-svg';
import AppText from '../../../components/common/AppText';
import { fonts, palette, tones } from '../../../styles/theme';
import AxisLabels from './AxisLabels';
import ChartFrame from './ChartFrame';

const HEIGHT = 110;
const LABEL_HEIGHT = 18;
const MIN_LABEL_WIDTH = 16;
const MAX_BAR_WIDTH = 40;
const ZERO_HEIGHT = 2;

/** `bars` are `{ label, count }`. A null count leaves a gap, and a zero draws a dash. */
const BarChart = ({
  subject,
  title,
  categoryTitle,
  bars,
  axisLabels,
  tone,
}) => {
  const { t } = useTranslation();
  const counts = bars.map(bar => bar.count);
  const maxCount = Math.max(1, ...counts);
  const peakIndex = counts.indexOf(maxCount);

  function renderBar(count, index, slotWidth) {
    const centerX = (index + 0.5) * slotWidth;
    const width = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
    const height = Math.max(
      ((HEIGHT - LABEL_HEIGHT) * count) / maxCount,
      ZERO_HEIGHT,
    );
    return (
      <G key={index}>
        <Rect
          x={centerX - width / 2}
          y={HEIGHT - height}
          width={width}
          height={height}
          rx={Math.min(4, width / 2, height / 2)}
          fill={count > 0 ? tones[tone].color : palette.faint}
        />
        {(slotWidth >= MIN_LABEL_WIDTH || index === peakIndex) && (
          <Text
            x={centerX}
            y={HEIGHT - height - 5}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={12}
            fill={palette.quiet}
          >
            {String(count)}
          </Text>
        )}
      </G>
    );
  }

  const renderChart = width => (
    <>
      <Svg width={width} height={HEIGHT + 4}>
        {counts.map(
          (count, index) =>
            count !== null && renderBar(count, index, width / bars.length),
        )}
      </Svg>
      <AxisLabels labels={axisLabels} />
    </>
  );

  return (
    <ChartFrame
      name={`${subject}, ${title}`}
      caption={<AppText variant="label">{title}</AppText>}
      columns={[categoryTitle, t('trends.count')]}
      rows={bars.map(bar => [bar.label, bar.count ?? t('trends.noData')])}
      renderChart={renderChart}
    />
  );
};

export default BarChart;
