import { useSelector } from 'react-redux';

export const useIsOnline = () =>
  useSelector(state => state.connection.isOnline);
