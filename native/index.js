import { alerts } from './alerts';
import { biometrics } from './biometrics';
import DateTimeInput from './DateTimeInput';
import { location } from './location';
import { network } from './network';
import PdfView from './PdfView';
import { pickers } from './pickers';
import { secureStore } from './secureStore';
import { share } from './share';
import SignaturePad from './SignaturePad';
import { storage } from './storage';

export const nativeDevice = {
  storage,
  secureStore,
  network,
  location,
  pickers,
  share,
  biometrics,
  alerts,
  DateTimeInput,
  PdfView,
  SignaturePad,
};
