import auth from './auth';
import home from './home';
import serviceLogs from './serviceLogs';
import settings from './settings';
import shifts from './shifts';

export const areas = [auth, home, serviceLogs, settings, shifts];
