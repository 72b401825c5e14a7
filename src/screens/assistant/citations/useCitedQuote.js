// The quote travels through the device's encrypted storage, since route params
// show in a browser's address. The route holds only a random key.
import { useNavigation, useRoute } from '@react-navigation/native';
import { v4 as createKey } from 'uuid';
import { usePreference } from '../../../hooks/usePreference';

const STORAGE_KEY = 'citedQuote';

/** Returns `openSource(screen, params, quote)`. */
export function useOpenSource() {
  const navigation = useNavigation();
  const [, setCited] = usePreference(STORAGE_KEY);
  return function openSource(screen, params, quote) {
    const key = createKey();
    setCited({ key, quote });
    navigation.navigate(screen, { ...params, citation: key });
  };
}

/** Returns the quote that this screen was opened for, if any. */
export function useCitedQuote() {
  const { params } = useRoute();
  const [cited] = usePreference(STORAGE_KEY);
  return cited && cited.key === params?.citation ? cited.quote : null;
}
