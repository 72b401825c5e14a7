import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import Screen from '../../../components/common/Screen';
import StatusPill from '../../../components/common/StatusPill';
import SearchField from '../../../components/fields/SearchField';
import { useSearchText } from '../../../hooks/useSearchText';

/** The list of sites or of services, as `name` says, with its editor. */
const CatalogList = ({ frame, name, source, EditorSheet, Pills }) => {
  const { t } = useTranslation();
  const search = useSearchText();
  const query = source.usePages({ q: search.q });
  const [editor, setEditor] = useState(null);

  return (
    <Screen
      {...frame}
      scrolls={false}
      footer={
        <Button
          icon="plus"
          label={t(`admin.${name}.add`)}
          onPress={() => setEditor({})}
        />
      }
    >
      <PagedList
        query={query}
        header={<SearchField search={search} />}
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
    </Screen>
  );
};

export default CatalogList;
