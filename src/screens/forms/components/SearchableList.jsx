import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Screen from '../../../components/common/Screen';
import SplitView from '../../../components/common/SplitView';
import Stack from '../../../components/common/Stack';
import SearchField from '../../../components/fields/SearchField';
import { useSelection } from '../../../hooks/useSelection';

/**
 * A list screen with its detail beside it. `creation` is `{ screen, label }` if the
 * user may add an item, and `empty` is `{ title, message }`. `banner` goes above the
 * search field, and `children` below it.
 */
const SearchableList = ({
  title,
  toolbar,
  icon,
  query,
  search,
  isFiltered,
  creation,
  empty,
  detailScreen,
  DetailComponent,
  renderRow,
  banner,
  children,
}) => {
  const navigation = useNavigation();
  const selection = useSelection(detailScreen);
  const createButton = creation && (
    <Button
      icon="plus"
      label={creation.label}
      onPress={() => navigation.navigate(creation.screen)}
    />
  );

  return (
    <SplitView
      selection={selection}
      DetailComponent={DetailComponent}
      icon={icon}
    >
      <Screen
        title={title}
        toolbar={toolbar}
        footer={createButton}
        scrolls={false}
      >
        <PagedList
          query={query}
          isFiltered={isFiltered || Boolean(search.q)}
          header={
            <Stack>
              {banner}
              <SearchField search={search} />
              {children}
            </Stack>
          }
          renderItem={item =>
            renderRow(item, {
              isSelected: item.id === selection.selectedId,
              onPress: () => selection.select(item.id),
            })
          }
          empty={<EmptyState icon={icon} {...empty} />}
        />
      </Screen>
    </SplitView>
  );
};

export default SearchableList;
