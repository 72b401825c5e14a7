import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import EmptyState from '../../../components/common/EmptyState';
import StatTile from '../../../components/common/StatTile';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePermission } from '../../../hooks/useProfile';
import FigureRow from './FigureRow';
import StatementList from './StatementList';
import SummaryActions from './SummaryActions';
import SummaryPart from './SummaryPart';

const SummaryResult = ({ result }) => {
  const {
    clientId,
    from,
    to,
    recordCounts,
    figures,
    parts,
    confidentialExcerpts,
  } = result;
  const { t } = useTranslation();
  const format = useFormatter();
  const canSave = usePermission(['work-record', 'record-review']);

  if (figures.length + parts.length + confidentialExcerpts.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('assistant.summary.emptyTitle')}
        message={t('assistant.summary.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card title={format.toDateRange(from, to)}>
        <Columns minWidth={100} gap="sm">
          {Object.entries(recordCounts).map(([type, count]) => (
            <StatTile
              key={type}
              tone={type === 'incident' && count > 0 ? 'caution' : 'neutral'}
              label={t(`assistantTerms.sourceCounts.${type}`)}
              value={format.toNumber(count)}
            />
          ))}
        </Columns>
        {figures.map(figure => (
          <FigureRow
            key={figure.id ?? figure.type}
            clientId={clientId}
            period={{ from, to }}
            figure={figure}
          />
        ))}
        {canSave && <SummaryActions result={result} />}
      </Card>
      {!result.usedModel && (
        <Banner message={t('assistant.summary.excerptsOnly')} />
      )}
      {confidentialExcerpts.length > 0 && (
        <Card
          icon="eye-off-outline"
          tone="caution"
          title={t('assistant.summary.confidential')}
        >
          <AppText variant="caption">
            {t('assistant.summary.confidentialHint')}
          </AppText>
          <StatementList statements={confidentialExcerpts} />
        </Card>
      )}
      {parts.map((part, index) => (
        <SummaryPart key={index} part={part} />
      ))}
    </>
  );
};

export default SummaryResult;
