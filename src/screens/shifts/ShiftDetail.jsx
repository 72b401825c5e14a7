import { useTranslation } from 'react-i18next';
import QueryScreen from '../../components/common/QueryScreen';
import { useFieldData } from '../../hooks/useFieldData';
import { useRecord } from '../../hooks/useRecord';
import ShiftView from './components/ShiftView';

const shiftType = { name: 'shift', path: '/shifts' };

const ShiftDetail = ({ id }) => {
  const { t } = useTranslation();
  const fallback = useFieldData().data?.shifts.find(shift => shift.id === id);
  const query = useRecord(shiftType, id, { fallback });
  return (
    <QueryScreen title={t('shifts.visit')} query={query}>
      {shift => <ShiftView shift={shift} />}
    </QueryScreen>
  );
};

export default ShiftDetail;
