import { useTranslation } from 'react-i18next';
import Columns from '../../../components/common/Columns';
import StatTile from '../../../components/common/StatTile';
import { useFormatter } from '../../../hooks/useFormatter';

const countTones = {
  created: 'good',
  updated: 'notice',
  unchanged: 'neutral',
  caseloads: 'brand',
};

const ImportCounts = ({ counts }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <Columns minWidth={130} gap="sm">
      {Object.entries(countTones).map(([name, tone]) => (
        <StatTile
          key={name}
          tone={tone}
          label={t(`imports.counts.${name}`)}
          value={format.toNumber(counts[name])}
        />
      ))}
    </Columns>
  );
};

export default ImportCounts;
