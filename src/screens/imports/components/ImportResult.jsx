import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import ImportCounts from './ImportCounts';

const ImportResult = ({ result }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState icon="check" tone="good" title={t('imports.finished')} />
      <ImportCounts counts={result} />
      <Button label={t('common.done')} onPress={useCloseScreen()} />
    </Card>
  );
};

export default ImportResult;
