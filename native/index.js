import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import DateTimeInput from './DateTimeInput';
import { location } from './location';
import { network } from './network';
import { pickers } from './pickers';
import { secureStore } from './secureStore';
import { share } from './share';

export const nativeDevice = {
  storage: createAsyncStorage('kithline'),
  secureStore,
  network,
  location,
  pickers,
  share,
  DateTimeInput,
};
