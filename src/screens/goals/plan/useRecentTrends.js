import { getRecentPeriod } from '../../../../rules/periods';
import { useTrendsQuery } from '../../../api/clientRecordApi';
import { useToday } from '../../../hooks/useNow';

export const useRecentTrends = clientId =>
  useTrendsQuery({ clientId, ...getRecentPeriod(useToday(), 30) });
