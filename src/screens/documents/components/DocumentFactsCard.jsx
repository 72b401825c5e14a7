import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import FactList from '../../../components/common/FactList';
import { useFormatter } from '../../../hooks/useFormatter';

const DocumentFactsCard = ({ document }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const kilobytes = Math.ceil(document.sizeBytes / 1024);
  return (
    <Card>
      <FactList
        facts={[
          { label: t('terms.labels.client'), value: document.clientName },
          {
            label: t('documents.size'),
            value: t('documents.kilobytes', { kilobytes }),
            detail:
              document.pages &&
              t('documents.pageCount', { count: document.pages }),
          },
          {
            label: t('documents.added'),
            value: format.toDateTime(document.uploadedAt),
            detail: document.uploaderName,
            isWide: true,
          },
        ]}
      />
    </Card>
  );
};

export default DocumentFactsCard;
