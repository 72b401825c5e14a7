import { useTranslation } from 'react-i18next';
import {
  getCorrectedTimes,
  hasUnconfirmedEnd,
} from '../../../../rules/shiftCorrections';
import { getEffectiveTimes } from '../../../../rules/shiftTimes';
import FactList from '../../../components/common/FactList';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import { describeSpan } from '../describeSpan';

/** The times of `shift` as they count now, and as `correction` would make them. */
const ReviewFacts = ({ shift, correction }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const toFact = (labelKey, { start, end, minutes, units }) => ({
    label: t(labelKey),
    value: describeSpan(format, start, end),
    detail:
      end &&
      joinText(format.toDuration(minutes), t('terms.units', { count: units })),
    isWide: true,
  });
  const toDistanceFact = event => ({
    label: t(`terms.labels.${event}`),
    value:
      shift[`${event}DistanceM`] !== null &&
      t('terms.fromAddress', {
        distance: format.toDistance(shift[`${event}DistanceM`]),
      }),
  });

  const facts = [
    { label: t('terms.labels.client'), value: shift.clientName },
    { label: t('terms.labels.staff'), value: shift.staffName },
    { label: t('terms.labels.enteredBy'), value: shift.enteredByName },
    !hasUnconfirmedEnd(shift) &&
      toFact('visitReview.recorded', getEffectiveTimes(shift)),
    ...(correction
      ? [
          toFact('visitReview.requested', getCorrectedTimes(shift, correction)),
          {
            label: t('terms.labels.reason'),
            value: correction.reason,
            isWide: true,
          },
        ]
      : ['clockIn', 'clockOut'].map(toDistanceFact)),
  ];
  return <FactList facts={facts.filter(Boolean)} />;
};

export default ReviewFacts;
