import { useTranslation } from 'react-i18next';
import { hasStatedEnd } from '../../../../rules/shiftFlags';
import { isAdjusted } from '../../../../rules/shiftTimes';
import { countUnits } from '../../../../rules/units';
import Card from '../../../components/common/Card';
import FactList from '../../../components/common/FactList';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeShiftSpan } from '../describeSpan';
import FlagBanners from './FlagBanners';

/** A shift's times, distances, units and flags. `children` go above them. */
const VisitFactsCard = ({ shift, action, children }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const describeDistance = meters =>
    Number.isFinite(meters) &&
    t('terms.fromAddress', { distance: format.toDistance(meters) });
  const describeTime = at =>
    format.toDate(at) === format.toDate(shift.serviceDate)
      ? format.toTime(at)
      : format.toDateTime(at);

  const facts = [
    {
      label: t('terms.labels.clockIn'),
      value: describeTime(shift.clockInAt),
      detail: describeDistance(shift.clockInDistanceM),
    },
    {
      label: t('terms.labels.clockOut'),
      value:
        shift.clockOutAt && !hasStatedEnd(shift)
          ? describeTime(shift.clockOutAt)
          : t(
              shift.effectiveEnd ? 'shifts.notCaptured' : 'shifts.stillRunning',
            ),
      detail: describeDistance(shift.clockOutDistanceM),
    },
    {
      label: t('terms.labels.adjustedTimes'),
      value: isAdjusted(shift) && describeShiftSpan(format, shift),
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
    {
      label: t('terms.labels.enteredBy'),
      value: shift.enteredByName,
      detail: shift.enteredBy && format.toDateTime(shift.createdAt),
    },
    {
      label: t('terms.labels.confirmedBy'),
      value: shift.confirmerName,
      detail: shift.confirmedAt && format.toDateTime(shift.confirmedAt),
    },
    { label: t('terms.labels.reasonCode'), value: shift.reasonCode },
  ];

  return (
    <Card>
      {children}
      <FactList facts={facts} />
      <FlagBanners shift={shift} />
      {action}
    </Card>
  );
};

export default VisitFactsCard;
