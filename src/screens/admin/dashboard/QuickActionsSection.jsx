import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../../../rules/searchText';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Section from '../../../components/common/Section';
import Slot from '../../../components/common/Slot';
import SearchField from '../../../components/fields/SearchField';
import { useSearchText } from '../../../hooks/useSearchText';
import { useSlotEntries } from '../../../hooks/useSlotEntries';
import QuickActionTile from './QuickActionTile';
import TileGrid from './TileGrid';
import { useColumnCount } from './useColumnCount';

const MIN_TILE_WIDTH = 132;
const MIN_COLLAPSED_TILE_COUNT = 4;

const QuickActionsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearchText();
  const [isExpanded, setIsExpanded] = useState(false);
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const actions = useSlotEntries('admin.quickActions');
  const modules = uniqBy(
    [...useSlotEntries('admin.links'), ...useSlotEntries('links')],
    'screen',
  ).filter(({ screen }) => !['AdminPanel', 'Home'].includes(screen));

  const { q } = search;
  const matches = [...actions, ...modules].filter(entry =>
    matchesSearch(t(entry.labelKey), q),
  );
  const collapsedCount =
    Math.ceil(MIN_COLLAPSED_TILE_COUNT / columnCount) * columnCount;
  const isCollapsible = !q && matches.length > collapsedCount;
  const entries =
    isCollapsible && !isExpanded ? matches.slice(0, collapsedCount) : matches;

  return (
    <Section
      title={t('admin.quickActions')}
      action={
        <Button
          variant="text"
          disabled={!isCollapsible}
          label={isExpanded ? t('admin.showFewer') : t('common.seeAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      <SearchField search={search} placeholder={t('admin.searchModules')} />
      <TileGrid columnCount={columnCount}>
        {entries.map(({ screen, params, labelKey, icon }) => (
          <QuickActionTile
            key={`${screen}:${labelKey}`}
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(screen, params)}
          />
        ))}
      </TileGrid>
      {entries.length === 0 && (
        <AppText tone="neutral">{t('admin.noModules', { q })}</AppText>
      )}
      {Boolean(q) && <Slot name="admin.searchResults" q={q} />}
    </Section>
  );
};

export default QuickActionsSection;
