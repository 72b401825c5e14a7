import { ANY_USER, PUBLIC } from '../../../rules/permissions';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import ForgotPasswordButton from './components/ForgotPasswordButton';
import en from './locales/en.json';
import es from './locales/es.json';

const PasswordCard = lazyWithPreload(() => import('./components/PasswordCard'));
const NewPasswordScreen = lazyWithPreload(() => import('./NewPasswordScreen'));
const ResetRequestScreen = lazyWithPreload(
  () => import('./ResetRequestScreen'),
);

export default {
  messages: { en, es },
  slots: {
    entryScreens: [
      {
        name: 'ResetRequest',
        path: 'forgot-password',
        status: 'signedOut',
        component: ResetRequestScreen,
      },
      {
        name: 'NewPassword',
        path: 'reset-password/:token',
        component: NewPasswordScreen,
      },
    ],
    'signIn.footer': [
      { order: 20, permission: PUBLIC, component: ForgotPasswordButton },
    ],
    'settings.section': [
      { order: 10, permission: ANY_USER, component: PasswordCard },
    ],
  },
};
