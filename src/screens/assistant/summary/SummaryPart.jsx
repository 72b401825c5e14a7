import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import CitationChip from '../citations/CitationChip';
import Quote from '../citations/Quote';
import AssistantCard from '../components/AssistantCard';
import UnsupportedDetails from '../components/UnsupportedDetails';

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
      {statements.map(
        ({ text, isExcerpt, citation, unsupportedDetails }, index) => (
          <Stack key={index} gap="sm">
            {isExcerpt ? (
              <Quote text={text} />
            ) : (
              <AppText selectable>{text}</AppText>
            )}
            <UnsupportedDetails details={unsupportedDetails} />
            <CitationChip citation={citation} />
          </Stack>
        ),
      )}
    </AssistantCard>
  );
};

export default SummaryPart;
