import { gcm } from '@noble/ciphers/webcrypto.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import DateTimeInput from './DateTimeInput';
import { loadLazily } from './loadLazily';
import { location } from './location';
import { network } from './network';
import { pickers } from './pickers';
import { reloadAfterChunkError } from './reloadAfterChunkError';
import { secureStore } from './secureStore';
import { share } from './share';

export const browserDevice = {
  storage: createAsyncStorage('kithline'),
  secureStore,
  asyncGcm: gcm,
  network,
  location,
  pickers,
  share,
  reloadAfterChunkError,
  setPageLanguage(language) {
    document.documentElement.lang = language;
  },
  biometrics: {
    isAvailable: async () => false,
    authenticate: async () => false,
  },
  // A closed page can show an alert only through a push service.
  alerts: {
    getStatus: async () => 'unsupported',
    replaceGroup: async () => {},
  },
  DateTimeInput,
  PdfView: loadLazily(() => import('./PdfView')),
  SignaturePad: loadLazily(() => import('./SignaturePad')),
};
