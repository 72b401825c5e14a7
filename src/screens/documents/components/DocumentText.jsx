import { useTranslation } from 'react-i18next';
import { useDocumentQuery } from '../../../api/documentsApi';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import IconText from '../../../components/common/IconText';
import PagedList from '../../../components/common/PagedList';

/** The extracted text, which a screen reader can read and a phone can reflow. */
const DocumentText = ({ documentId }) => {
  const { t } = useTranslation();
  const query = useDocumentQuery({ id: documentId });
  const pages = query.data?.extractedText
    .split('\f')
    .map((text, index) => ({ id: String(index + 1), text: text.trim() }));

  return (
    <PagedList
      query={query}
      items={pages}
      header={
        <IconText icon="information-outline" text={t('documents.textHint')} />
      }
      renderItem={({ id: page, text }) => (
        <Card title={t('documents.page', { page })}>
          <AppText selectable>
            {text || t('documents.problems.no_text')}
          </AppText>
        </Card>
      )}
    />
  );
};

export default DocumentText;
