import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import EmptyState from '../../../components/common/EmptyState';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import StatusPill from '../../../components/common/StatusPill';
import SearchField from '../../../components/fields/SearchField';
import { useSearchText } from '../../../hooks/useSearchText';

/** The list of sites or of services, as `name` says, with its editor. */
const CatalogList = ({ name, source, EditorSheet, Pills }) => {
  const { t } = useTranslation();
  const search = useSearchText();
  const query = source.usePages({ q: search.q });
  const [editor, setEditor] = useState(null);

  const header = (
    <Columns minWidth={240} gap="sm">
      <SearchField search={search} />
      <Button
        icon="plus"
        label={t(`admin.${name}.add`)}
        onPress={() => setEditor({})}
      />
    </Columns>
  );

  return (
    <>
      <PagedList
        query={query}
        header={header}
        isFiltered={Boolean(search.q)}
        empty={
          <EmptyState
            icon={source.icon}
            title={t(`admin.${name}.emptyTitle`)}
            message={t(`admin.${name}.emptyMessage`)}
          />
        }
        renderItem={record => (
          <ListRow
            leading={
              <IconTile
                icon={source.icon}
                tone={record.active ? 'brand' : 'neutral'}
              />
            }
            title={source.getLabel(record)}
            subtitle={source.getDetail(record)}
            onPress={() => setEditor({ record })}
          >
            {record.active ? (
              <Pills record={record} />
            ) : (
              <StatusPill
                icon="archive-outline"
                label={t('admin.organization.notInUse')}
              />
            )}
          </ListRow>
        )}
      />
      {editor && (
        <EditorSheet record={editor.record} onClose={() => setEditor(null)} />
      )}
    </>
  );
};

export default CatalogList;
