import { lazyWithPreload } from '../../navigation/preloadedComponents';
import en from './locales/en.json';
import es from './locales/es.json';
import SignInScreen from './SignInScreen';

const InvitationScreen = lazyWithPreload(() => import('./InvitationScreen'));
const OrganizationChoiceScreen = lazyWithPreload(
  () => import('./OrganizationChoiceScreen'),
);

export default {
  messages: { en, es },
  slots: {
    entryScreens: [
      {
        name: 'SignIn',
        path: 'sign-in',
        status: 'signedOut',
        order: 0,
        component: SignInScreen,
      },
      {
        name: 'OrganizationChoice',
        path: 'organizations',
        status: 'choosingOrganization',
        order: 0,
        component: OrganizationChoiceScreen,
      },
      {
        name: 'Invitation',
        path: 'invite/:token',
        component: InvitationScreen,
      },
    ],
  },
};
