// The entry point of debug builds. The fake server has no certificate.
import { registerApp } from '../../native/registerApp';

registerApp({ allowsPlainHttp: true });
