import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { payrollPeriodSchema } from '../../../../rules/schemas/timesheets';
import { addDays, getWeekStart } from '../../../../rules/time';
import { invalidateServerData } from '../../../api/api';
import { useCountersQuery } from '../../../api/directoryApi';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import PeriodFields from '../../../components/editors/PeriodFields';
import { useDownload } from '../../../hooks/useDownload';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const counterNames = ['missedPayrollWeeks', 'timesheetsToApprove'];

const PayrollSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { organization } = useProfile();
  const dispatch = useDispatch();
  const download = useDownload();
  const { data: counts = {} } = useCountersQuery(counterNames);
  const weekStart = getWeekStart(useToday(), organization.weekStartDay);
  const form = useValidatedForm({
    schema: payrollPeriodSchema,
    defaultValues: {
      from: addDays(weekStart, -14),
      to: addDays(weekStart, -1),
    },
  });
  const exportPayroll = form.createSubmitHandler(async data => {
    await download({ method: 'POST', url: '/timesheets/payroll.csv', data });
    dispatch(invalidateServerData());
    onClose();
  });

  return (
    <Sheet
      title={t('timesheets.payrollFile')}
      onClose={onClose}
      footer={<Button label={t('common.exportCsv')} onPress={exportPayroll} />}
    >
      <AppText>{t('timesheets.payrollMessage')}</AppText>
      <PeriodFields form={form} startName="from" endName="to" />
      {counterNames
        .filter(name => counts[name] > 0)
        .map(name => (
          <Banner
            key={name}
            tone="caution"
            message={t(`timesheets.payrollNotices.${name}`, {
              count: counts[name],
            })}
          />
        ))}
    </Sheet>
  );
};

export default PayrollSheet;
