import { ANY_USER, PUBLIC } from '../../../rules/permissions';
import ForgotPasswordButton from './components/ForgotPasswordButton';
import PasswordCard from './components/PasswordCard';
import en from './locales/en.json';
import es from './locales/es.json';
import NewPasswordScreen from './NewPasswordScreen';
import ResetRequestScreen from './ResetRequestScreen';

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
