import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import AssistantCard from '../components/AssistantCard';
import StatementList from './StatementList';

const SummaryPart = ({ part }) => {
  const { from, to, recordCount, citedRecordCount, statements } = part;
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <AssistantCard
      title={format.toDateRange(from, to)}
      caption={upperFirst(
        t('assistantTerms.coverage', { citedRecordCount, count: recordCount }),
      )}
    >
      <StatementList statements={statements} />
    </AssistantCard>
  );
};

export default SummaryPart;
