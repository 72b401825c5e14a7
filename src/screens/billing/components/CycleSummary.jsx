import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Columns from '../../../components/common/Columns';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Stack from '../../../components/common/Stack';
import TotalCard from '../../../components/common/TotalCard';
import HistoryCard from '../../../components/records/HistoryCard';
import { useFormatter } from '../../../hooks/useFormatter';
import { billingIcons } from '../icons';
import CycleFilesCard from './CycleFilesCard';
import CycleStatusPill from './CycleStatusPill';
import DuplicateLinesNotice from './DuplicateLinesNotice';
import HoldCountsCard from './HoldCountsCard';
import SubtotalsCard from './SubtotalsCard';

const CycleSummary = ({ cycle, onShowHolds }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const isOpen = cycle.status === 'open';
  const hasMoney = cycle.totalCents > 0;
  const figureFields = [
    ...(hasMoney ? ['totalUnits'] : []),
    'visitCount',
    'heldCount',
  ];

  return (
    <Columns minWidth={340} gap="lg">
      <Stack gap="lg">
        <TotalCard
          label={isOpen ? t('billing.readyTotal') : t('billing.billedTotal')}
          value={
            hasMoney
              ? format.toMoney(cycle.totalCents)
              : t('terms.units', { count: cycle.totalUnits })
          }
          pill={<CycleStatusPill status={cycle.status} />}
          figures={figureFields.map(field => ({
            label: t(`billing.figures.${field}`),
            value: format.toNumber(cycle[field]),
          }))}
        />
        {cycle.needsProfile && (
          <ListRow
            leading={<IconTile icon={billingIcons.profile} tone="caution" />}
            title={t('billingProfile.title')}
            subtitle={t('billingProfile.incomplete')}
            onPress={() => navigation.navigate('BillingProfile')}
          />
        )}
        {cycle.status === 'locked' && cycle.adjustmentCount > 0 && (
          <Banner
            tone="caution"
            message={t('billing.changedSinceLock', {
              count: cycle.adjustmentCount,
            })}
          />
        )}
        {cycle.duplicateLineCount > 0 && <DuplicateLinesNotice cycle={cycle} />}
        {cycle.files.length > 0 && <CycleFilesCard cycle={cycle} />}
        {isOpen && <HoldCountsCard cycle={cycle} onSelect={onShowHolds} />}
        {!isOpen && cycle.heldCount > 0 && (
          <Banner
            message={t('billing.carriedOut', { count: cycle.heldCount })}
          />
        )}
      </Stack>
      <Stack gap="lg">
        <SubtotalsCard
          title={t('billing.byPayer')}
          icon={billingIcons.payer}
          rows={cycle.byPayer}
        />
        <SubtotalsCard
          title={t('billing.byService')}
          icon="hand-heart-outline"
          rows={cycle.byService}
        />
        <HistoryCard record={cycle} />
      </Stack>
    </Columns>
  );
};

export default CycleSummary;
