import { useTranslation } from 'react-i18next';
import { countUnits } from '../../../../rules/units';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import FactList from '../../../components/common/FactList';
import { useFormatter } from '../../../hooks/useFormatter';

/** A shift's times, distances, units and flags. `children` go above them. */
const VisitFactsCard = ({ shift, children }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const describeDistance = meters =>
    Number.isFinite(meters) &&
    t('terms.fromAddress', { distance: format.toDistance(meters) });
  const isAdjusted = shift.adjustedClockInAt || shift.adjustedClockOutAt;

  const facts = [
    {
      label: t('terms.labels.clockIn'),
      value: format.toTime(shift.clockInAt),
      detail: describeDistance(shift.clockInDistanceM),
    },
    {
      label: t('terms.labels.clockOut'),
      value: shift.clockOutAt
        ? format.toTime(shift.clockOutAt)
        : t('shifts.stillRunning'),
      detail: describeDistance(shift.clockOutDistanceM),
    },
    {
      label: t('terms.labels.adjustedTimes'),
      value:
        isAdjusted &&
        format.toTimeRange(shift.effectiveStart, shift.effectiveEnd),
      isWide: true,
    },
    {
      label: t('terms.labels.units'),
      value:
        shift.effectiveEnd &&
        t('terms.units', { count: countUnits(shift.minutes) }),
      detail: format.toDuration(shift.minutes),
    },
    {
      label: t('terms.labels.service'),
      value: shift.serviceName,
      detail: shift.staffName,
    },
  ];

  return (
    <Card>
      {children}
      <FactList facts={facts} />
      {shift.flags.map(({ code, reason }) => (
        <Banner
          key={code}
          tone="caution"
          icon="flag-outline"
          title={t(`terms.flags.${code}`)}
          message={reason}
        />
      ))}
    </Card>
  );
};

export default VisitFactsCard;
