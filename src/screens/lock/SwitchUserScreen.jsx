import UserSwitcher from './components/UserSwitcher';

const SwitchUserScreen = ({ navigation }) => (
  <UserSwitcher onAddUser={() => navigation.popTo('SignIn')} />
);

export default SwitchUserScreen;
