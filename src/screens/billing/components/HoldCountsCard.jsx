import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { holdFixes } from '../holdFixes';

const HoldCountsCard = ({ cycle, onSelect }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  if (cycle.heldCount === 0) {
    return <Banner tone="good" title={t('billing.nothingHeld')} />;
  }
  return (
    <Card
      title={t('billing.holdsTitle')}
      action={
        cycle.heldCents > 0 && (
          <AppText variant="strong" tone="caution" isNumeric>
            {format.toMoney(cycle.heldCents)}
          </AppText>
        )
      }
    >
      {Object.entries(cycle.holdCounts).map(([code, count]) => (
        <ListRow
          key={code}
          isPlain
          leading={<IconTile icon={holdFixes[code].icon} tone="caution" />}
          title={t(`billing.holds.${code}`)}
          subtitle={t('billing.visits', { count })}
          onPress={() => onSelect(code)}
        />
      ))}
    </Card>
  );
};

export default HoldCountsCard;
