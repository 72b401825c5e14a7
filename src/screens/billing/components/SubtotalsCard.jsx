import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Amount from './Amount';

const SubtotalsCard = ({ rows, ...cardProps }) => {
  const { t } = useTranslation();
  return (
    <Card {...cardProps}>
      {rows.length === 0 && (
        <AppText tone="neutral">{t('billing.noVisits')}</AppText>
      )}
      {rows.map(row => (
        <ListRow
          key={String(row.id)}
          isPlain
          title={row.name ?? t('billing.noPayer')}
          subtitle={row.name ? null : t('billing.noPayerHint')}
          trailing={<Amount units={row.units} cents={row.amountCents} />}
        />
      ))}
    </Card>
  );
};

export default SubtotalsCard;
