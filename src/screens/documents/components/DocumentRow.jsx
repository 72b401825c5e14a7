import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import DocumentPills from './DocumentPills';

function getIcon({ source, mimeType }) {
  if (source === 'generated') {
    return 'file-sign';
  }
  return mimeType.startsWith('image/')
    ? 'image-outline'
    : 'file-document-outline';
}

const DocumentRow = ({ document }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const isCurrent = !document.voidedAt && !document.replaced;
  const isReady = document.textStatus === 'ready' && !document.textProblem;

  return (
    <ListRow
      leading={
        <IconTile
          icon={getIcon(document)}
          tone={isCurrent ? 'brand' : 'neutral'}
        />
      }
      title={document.fileName}
      subtitle={joinText(
        format.toDate(document.documentDate),
        document.pages && t('documents.pageCount', { count: document.pages }),
      )}
      onPress={() => navigation.navigate('Document', { id: document.id })}
    >
      {isCurrent && isReady && (
        <StatusPill tone="good" icon="check" label={t('documents.ready')} />
      )}
      <DocumentPills document={document} />
    </ListRow>
  );
};

export default DocumentRow;
