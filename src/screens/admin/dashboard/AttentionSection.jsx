import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCountersQuery } from '../../../api/directoryApi';
import Banner from '../../../components/common/Banner';
import QueryState from '../../../components/common/QueryState';
import Section from '../../../components/common/Section';
import { useSlotEntries } from '../../../hooks/useSlotEntries';
import AttentionTile from './AttentionTile';
import TileGrid from './TileGrid';
import { useColumnCount } from './useColumnCount';

const MIN_TILE_WIDTH = 260;

const AttentionSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const entries = useSlotEntries('admin.attention');
  const query = useCountersQuery(entries.map(entry => entry.counter));

  const renderCounts = counts => {
    const pendingEntries = entries.filter(entry => counts[entry.counter] > 0);
    if (pendingEntries.length === 0) {
      return <Banner tone="good" message={t('admin.nothingPending')} />;
    }
    return (
      <TileGrid columnCount={columnCount}>
        {pendingEntries.map(entry => (
          <AttentionTile
            key={entry.key}
            icon={entry.icon}
            tone={entry.tone}
            label={t(entry.labelKey)}
            count={counts[entry.counter]}
            onPress={() => navigation.navigate(entry.screen, entry.params)}
          />
        ))}
      </TileGrid>
    );
  };

  return (
    <Section title={t('admin.attention')}>
      <QueryState query={query}>{renderCounts}</QueryState>
    </Section>
  );
};

export default AttentionSection;
