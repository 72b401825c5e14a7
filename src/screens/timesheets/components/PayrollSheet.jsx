import { useTranslation } from 'react-i18next';
import { payrollQuerySchema } from '../../../../rules/schemas/timesheets';
import { addDays, getWeekStart } from '../../../../rules/time';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import PeriodFields from '../../../components/editors/PeriodFields';
import { useDownload } from '../../../hooks/useDownload';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const PayrollSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { organization } = useProfile();
  const download = useDownload();
  const weekStart = getWeekStart(useToday(), organization.weekStartDay);
  const form = useValidatedForm({
    schema: payrollQuerySchema,
    defaultValues: {
      from: addDays(weekStart, -14),
      to: addDays(weekStart, -1),
    },
  });
  const exportPayroll = form.createSubmitHandler(async params => {
    await download({ url: '/timesheets/payroll.csv', params });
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
    </Sheet>
  );
};

export default PayrollSheet;
