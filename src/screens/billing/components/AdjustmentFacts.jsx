import { useTranslation } from 'react-i18next';
import FactList from '../../../components/common/FactList';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines, joinText } from '../../../utils/joinText';

const AdjustmentFacts = ({ adjustment }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { billedCents, billedRate, currentUnits, currentRate } = adjustment;
  const { billedUnitsByDate, currentUnitsByDate } = adjustment;
  const hasOtherDate = Object.keys({
    ...billedUnitsByDate,
    ...currentUnitsByDate,
  }).some(date => date !== adjustment.serviceDate);

  const describeRate = (label, { codes, cents }) => ({
    label,
    value:
      cents === null
        ? t('billing.adjustments.noRate')
        : t('billing.adjustments.unitRate', { amount: format.toMoney(cents) }),
    detail: codes,
  });

  const describeDates = unitsByDate =>
    Object.entries(unitsByDate ?? {}).map(([date, count]) =>
      joinText(format.toMonthDay(date), t('terms.units', { count })),
    );

  const describeUnits = (label, { units, minutes, cents, unitsByDate }) => ({
    label,
    value:
      units === null
        ? t('billing.adjustments.recountDay')
        : t('terms.units', { count: units }),
    detail: joinLines(
      joinText(format.toDuration(minutes), cents > 0 && format.toMoney(cents)),
      ...(hasOtherDate ? describeDates(unitsByDate) : []),
    ),
  });

  const listFacts = () => {
    switch (adjustment.cause) {
      case 'group_changed':
        return [
          describeRate(t('billing.adjustments.billed'), billedRate),
          describeRate(t('billing.adjustments.current'), currentRate),
        ];
      case 'date_claimed':
        return [
          describeUnits(t('billing.adjustments.toAdd'), {
            units: currentUnits,
            minutes: adjustment.currentMinutes,
            cents: currentUnits * currentRate.cents,
          }),
          describeRate(t('billing.adjustments.rate'), currentRate),
        ];
      default:
        return [
          describeUnits(t('billing.adjustments.billed'), {
            units: adjustment.billedUnits,
            minutes: adjustment.billedMinutes,
            cents: billedCents,
            unitsByDate: billedUnitsByDate,
          }),
          describeUnits(t('billing.adjustments.current'), {
            units: currentUnits,
            minutes: adjustment.currentMinutes,
            unitsByDate: currentUnitsByDate,
          }),
        ];
    }
  };

  return <FactList facts={listFacts()} />;
};

export default AdjustmentFacts;
