import { useTranslation } from 'react-i18next';
import FactList from '../../../components/common/FactList';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';

const AdjustmentFacts = ({ adjustment }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { billedCents, billedRate, currentUnits, currentRate } = adjustment;

  const describeRate = (label, { codes, cents }) => ({
    label,
    value:
      cents === null
        ? t('billing.adjustments.noRate')
        : t('billing.adjustments.unitRate', { amount: format.toMoney(cents) }),
    detail: codes,
  });

  const describeUnits = (label, units, minutes, cents) => ({
    label,
    value:
      units === null
        ? t('billing.adjustments.recountDay')
        : t('terms.units', { count: units }),
    detail: joinText(
      format.toDuration(minutes),
      cents > 0 && format.toMoney(cents),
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
          describeUnits(
            t('billing.adjustments.toAdd'),
            currentUnits,
            adjustment.currentMinutes,
            currentUnits * currentRate.cents,
          ),
          describeRate(t('billing.adjustments.rate'), currentRate),
        ];
      default:
        return [
          describeUnits(
            t('billing.adjustments.billed'),
            adjustment.billedUnits,
            adjustment.billedMinutes,
            billedCents,
          ),
          describeUnits(
            t('billing.adjustments.current'),
            currentUnits,
            adjustment.currentMinutes,
          ),
        ];
    }
  };

  return <FactList facts={listFacts()} />;
};

export default AdjustmentFacts;
