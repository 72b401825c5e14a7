import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { toSearchText } from '../../../../rules/searchText';
import { space } from '../../../styles/theme';
import DayHeadings from './DayHeadings';
import StaffBoardRow from './StaffBoardRow';

const NAME_WIDTH = 110;
const HEADINGS_ROW = { key: 'headings' };

function listRows(dates, occurrences) {
  const staffRows = Object.entries(groupBy(occurrences, 'staffId')).map(
    ([key, staffOccurrences]) => ({
      key,
      staffName: staffOccurrences[0].staffName,
      staffOccurrences,
    }),
  );
  const getSortKey = ({ staffName }) => staffName && toSearchText(staffName);
  return dates.length > 0
    ? [HEADINGS_ROW, ...sortBy(staffRows, getSortKey)]
    : [];
}

/** Everyone's week: a row for each staff member, and a column for each day. */
const StaffBoard = ({
  header,
  dates,
  occurrences,
  onSelect,
  refreshControl,
}) => {
  const rows = useMemo(
    () => listRows(dates, occurrences),
    [dates, occurrences],
  );

  const renderRow = ({ item }) =>
    item === HEADINGS_ROW ? (
      <DayHeadings dates={dates} gutterWidth={NAME_WIDTH} />
    ) : (
      <StaffBoardRow
        staffName={item.staffName}
        nameWidth={NAME_WIDTH}
        dates={dates}
        occurrences={item.staffOccurrences}
        onSelect={onSelect}
      />
    );

  return (
    <FlatList
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      stickyHeaderIndices={[1]}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { marginBottom: space.md },
});

export default StaffBoard;
