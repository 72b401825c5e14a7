import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import ClaimFileRow from './ClaimFileRow';
import FileRow from './FileRow';

const CycleFilesCard = ({ cycle }) => {
  const { t } = useTranslation();
  return (
    <Card title={t('billing.files')} icon="file-export-outline" tone="good">
      {cycle.files.map(file =>
        file.format === 'csv' ? (
          <FileRow
            key={file.id}
            file={file}
            title={t('billing.csvFile')}
            subtitle={t('billing.csvFileHint')}
          />
        ) : (
          <ClaimFileRow key={file.id} file={file} cycle={cycle} />
        ),
      )}
    </Card>
  );
};

export default CycleFilesCard;
