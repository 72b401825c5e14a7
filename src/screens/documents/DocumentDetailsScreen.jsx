import { useTranslation } from 'react-i18next';
import { useDocumentQuery } from '../../api/documentsApi';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import RecordNotice from '../../components/records/RecordNotice';
import { usePermission } from '../../hooks/useProfile';
import DocumentEditor from './components/DocumentEditor';
import DocumentFactsCard from './components/DocumentFactsCard';

const DocumentDetailsScreen = ({ route }) => {
  const { t } = useTranslation();
  const canManage = usePermission('document-manage');
  const query = useDocumentQuery({ id: route.params.id, includeText: false });

  return (
    <QueryScreen title={t('documents.details')} query={query}>
      {document =>
        canManage && !document.voidedAt ? (
          <DocumentEditor document={document} />
        ) : (
          <Screen title={t('documents.details')} subtitle={document.fileName}>
            <RecordNotice record={document} />
            <DocumentFactsCard document={document} />
          </Screen>
        )
      }
    </QueryScreen>
  );
};

export default DocumentDetailsScreen;
