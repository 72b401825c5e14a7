import { useTranslation } from 'react-i18next';
import { useDocumentPages } from '../../api/documentsApi';
import EmptyState from '../../components/common/EmptyState';
import PagedList from '../../components/common/PagedList';
import Stack from '../../components/common/Stack';
import SearchField from '../../components/fields/SearchField';
import { usePolling } from '../../hooks/usePolling';
import { usePermission } from '../../hooks/useProfile';
import { useSearchText } from '../../hooks/useSearchText';
import DocumentRow from './components/DocumentRow';
import UploadCard from './components/UploadCard';

const POLL_INTERVAL_MS = 1500;

const DocumentsTab = ({ client }) => {
  const { t } = useTranslation();
  const canUpload = usePermission(['work-record', 'document-manage']);
  const search = useSearchText();
  const query = useDocumentPages({ clientId: client.id, q: search.q });
  const documents = query.data?.items;
  const isReading = documents?.some(each => each.textStatus === 'reading');
  const isEmpty = documents?.length === 0 && !search.q;
  usePolling(query.refetch, isReading ? POLL_INTERVAL_MS : null);

  return (
    <PagedList
      query={query}
      isFiltered={Boolean(search.q)}
      header={
        <Stack>
          {canUpload && <UploadCard client={client} />}
          {!isEmpty && (
            <SearchField search={search} placeholder={t('documents.search')} />
          )}
        </Stack>
      }
      empty={
        <EmptyState
          icon="file-document-multiple-outline"
          title={t('documents.emptyTitle')}
          message={canUpload && t('documents.emptyMessage')}
        />
      }
      renderItem={document => <DocumentRow document={document} />}
    />
  );
};

export default DocumentsTab;
