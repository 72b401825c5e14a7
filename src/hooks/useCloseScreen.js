import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { PaneContext } from '../components/common/PaneContext';

/** Returns a function that leaves this screen, or empties its detail pane. */
export function useCloseScreen() {
  const navigation = useNavigation();
  const pane = useContext(PaneContext);
  return pane ? pane.close : () => navigation.goBack();
}
