import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import ChartTable from './ChartTable';

/**
 * Shows `renderChart(width)` beside any `verticalAxis`, or the same data as a table
 * of `columns` and `rows`.
 */
const ChartFrame = ({
  name,
  caption,
  columns,
  rows,
  verticalAxis,
  renderChart,
}) => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [showsTable, setShowsTable] = useState(false);
  const toggleLabel = t(showsTable ? 'trends.chart' : 'trends.table');

  return (
    <Stack gap="none">
      <Row>
        <Stack fills>{caption}</Stack>
        <Button
          variant="text"
          icon={showsTable ? 'chart-line' : 'table'}
          label={toggleLabel}
          aria-label={`${toggleLabel}: ${name}`}
          onPress={() => setShowsTable(!showsTable)}
        />
      </Row>
      {showsTable ? (
        <ChartTable name={name} columns={columns} rows={rows} />
      ) : (
        <View accessible role="img" aria-label={t('trends.chartOf', { name })}>
          <Row aria-hidden gap="none" style={styles.chart}>
            {verticalAxis}
            <Stack
              fills
              gap="none"
              onLayout={event => setWidth(event.nativeEvent.layout.width)}
            >
              {width > 0 && renderChart(width)}
            </Stack>
          </Row>
        </View>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ chart: { alignItems: 'flex-start' } });

export default ChartFrame;
