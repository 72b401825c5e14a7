import { useSelector } from 'react-redux';

export const useIsLocked = () => useSelector(state => state.session.isLocked);
