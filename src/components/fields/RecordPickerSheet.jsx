import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/useSearchText';
import { palette } from '../../styles/theme';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Monogram from '../common/Monogram';
import PagedList from '../common/PagedList';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import OptionRow from './OptionRow';
import SearchField from './SearchField';

/** Lists and searches a `source` of `pickerSources.js`, one page at a time. */
const RecordPickerSheet = ({
  title,
  source,
  filters,
  selectedRecords = [],
  emptyLabel,
  isMultiple,
  onSelect,
  onClose,
}) => {
  const { t } = useTranslation();
  const search = useSearchText();
  const query = source.usePages({ ...source.filters, ...filters, q: search.q });

  const renderOption = record => (
    <OptionRow
      role={isMultiple ? 'checkbox' : 'radio'}
      label={source.getLabel(record)}
      detail={source.getDetail?.(record, t)}
      leading={
        source.isPerson && <Monogram name={source.getLabel(record)} size={36} />
      }
      isSelected={selectedRecords.some(({ id }) => id === record.id)}
      onPress={() => onSelect(record)}
    />
  );
  const header = (
    <Stack gap="sm">
      <SearchField search={search} />
      {emptyLabel && !isMultiple && (
        <OptionRow
          label={emptyLabel}
          isSelected={selectedRecords.length === 0}
          onPress={() => onSelect(null)}
        />
      )}
    </Stack>
  );

  return (
    <Sheet
      title={title}
      scrolls={false}
      onClose={onClose}
      footer={
        isMultiple && <Button label={t('common.done')} onPress={onClose} />
      }
    >
      <PagedList
        backgroundColor={palette.surface}
        query={query}
        header={header}
        renderItem={renderOption}
        isFiltered={Boolean(search.q)}
        empty={<EmptyState icon="tray" title={t('common.noOptions')} />}
      />
    </Sheet>
  );
};

export default RecordPickerSheet;
