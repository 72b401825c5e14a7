import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines } from '../../../utils/joinText';

const AdjustmentsCard = ({ sheet }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const toSignedDuration = minutes =>
    (minutes > 0 ? '+' : '') + format.toDuration(minutes);

  const renderAdjustment = adjustment => {
    const { regularMinutes, overtimeMinutes } = adjustment;
    return (
      <ListRow
        key={adjustment.id}
        isPlain
        title={t('timesheets.adjustmentFor', {
          date: format.toMonthDay(adjustment.workedWeekStart),
        })}
        subtitle={joinLines(
          adjustment.workedTimesheetId === sheet.id
            ? t('timesheets.adjustmentSettled')
            : t('timesheets.adjustmentLate'),
          overtimeMinutes !== 0 &&
            t('timesheets.overtimeAmount', {
              duration: toSignedDuration(overtimeMinutes),
            }),
        )}
        trailing={
          <AppText variant="strong" isNumeric>
            {toSignedDuration(regularMinutes + overtimeMinutes)}
          </AppText>
        }
      />
    );
  };

  return (
    <Card
      title={t('timesheets.adjustments')}
      icon="plus-minus-variant"
      tone="caution"
    >
      {sheet.adjustments.map(renderAdjustment)}
    </Card>
  );
};

export default AdjustmentsCard;
