import InvitationScreen from './InvitationScreen';
import en from './locales/en.json';
import es from './locales/es.json';
import OrganizationChoiceScreen from './OrganizationChoiceScreen';
import SignInScreen from './SignInScreen';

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
