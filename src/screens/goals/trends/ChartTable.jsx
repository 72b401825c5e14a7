import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import { palette, space } from '../../../styles/theme';

const renderRow = (cells, cellProps) => (
  <Row key={cells[0]} accessible role="row" isSpread style={styles.row}>
    {cells.map((text, index) => (
      <AppText key={index} isNumeric {...cellProps}>
        {text}
      </AppText>
    ))}
  </Row>
);

const ChartTable = ({ name, columns, rows }) => (
  <View role="table" aria-label={name}>
    {renderRow(columns, { role: 'columnheader', variant: 'label' })}
    {rows.map(cells => renderRow(cells, { role: 'cell' }))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
});

export default ChartTable;
