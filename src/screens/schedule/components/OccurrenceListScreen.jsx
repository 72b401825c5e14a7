import { useState } from 'react';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Screen from '../../../components/common/Screen';
import OccurrenceSheetHost from '../details/OccurrenceSheetHost';
import OccurrenceRow from './OccurrenceRow';

/** Lists the occurrences of `query` that need attention, each with its details. */
const OccurrenceListScreen = ({
  title,
  subtitle,
  emptyTitle,
  query,
  showsDates,
  initialId,
}) => {
  const [selectedId, setSelectedId] = useState(initialId);
  const selected = query.data?.items.find(({ id }) => id === selectedId);

  return (
    <OccurrenceSheetHost
      occurrence={selected}
      onClose={() => setSelectedId(null)}
    >
      <Screen title={title} subtitle={subtitle} scrolls={false}>
        <PagedList
          query={query}
          renderItem={occurrence => (
            <OccurrenceRow
              occurrence={occurrence}
              showsDate={showsDates}
              onSelect={setSelectedId}
            />
          )}
          empty={<EmptyState icon="check-all" tone="good" title={emptyTitle} />}
        />
      </Screen>
    </OccurrenceSheetHost>
  );
};

export default OccurrenceListScreen;
