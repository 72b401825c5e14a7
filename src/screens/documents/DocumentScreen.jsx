import { useTranslation } from 'react-i18next';
import { useDocumentQuery } from '../../api/documentsApi';
import IconButton from '../../components/common/IconButton';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import { useDownload } from '../../hooks/useDownload';
import { useFormatter } from '../../hooks/useFormatter';
import { usePolling } from '../../hooks/usePolling';
import { joinText } from '../../utils/joinText';
import DocumentViewer from './components/DocumentViewer';

const POLL_INTERVAL_MS = 4000;

const DocumentScreen = ({ navigation, route }) => {
  const { id, page } = route.params;
  const { t } = useTranslation();
  const format = useFormatter();
  const download = useDownload();
  const query = useDocumentQuery({ id, includeText: false });
  // A sideways photo is turned upright when its OCR ends.
  const mayRotate =
    query.data?.renditionPath && query.data.textStatus === 'reading';
  usePolling(query.refetch, mayRotate ? POLL_INTERVAL_MS : null);

  const actions = (
    <>
      <IconButton
        icon="tray-arrow-down"
        label={t('documents.download')}
        onPress={() => download({ url: `/documents/${id}/file` })}
      />
      <IconButton
        icon="information-outline"
        label={t('documents.details')}
        onPress={() => navigation.navigate('DocumentDetails', { id })}
      />
    </>
  );

  return (
    <QueryScreen title={t('documents.one')} query={query}>
      {document => (
        <Screen
          title={document.fileName}
          subtitle={joinText(
            document.clientName,
            format.toDate(document.documentDate),
          )}
          actions={actions}
          scrolls={false}
        >
          <DocumentViewer
            key={`${id}:${page}`}
            document={document}
            initialPage={parseInt(page, 10) || 1}
          />
        </Screen>
      )}
    </QueryScreen>
  );
};

export default DocumentScreen;
