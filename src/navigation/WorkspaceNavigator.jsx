import { createDrawerNavigator } from '@react-navigation/drawer';
import { StatusBar, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import LockGate from '../components/common/LockGate';
import Slot from '../components/common/Slot';
import { useLayout } from '../hooks/useLayout';
import { ProfileContext } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { palette, sizes } from '../styles/theme';
import ScreenStack from './ScreenStack';
import Sidebar from './Sidebar';

const Drawer = createDrawerNavigator();
const renderSidebar = props => <Sidebar {...props} />;

const WorkspaceNavigator = () => {
  const { workspace } = useServices();
  const { hasSidebar } = useLayout();
  const profile = useSelector(state => state.session.profile);
  if (!profile) {
    return null;
  }

  return (
    <ProfileContext.Provider value={profile}>
      <WorkspaceContext.Provider value={workspace}>
        <StatusBar barStyle="dark-content" />
        <Slot name="background" />
        <LockGate>
          <Drawer.Navigator
            drawerContent={renderSidebar}
            screenOptions={{
              headerShown: false,
              drawerType: hasSidebar ? 'permanent' : 'front',
              drawerStyle: styles.drawer,
              // The left edge belongs to the stack's back swipe.
              swipeEdgeWidth: 0,
            }}
          >
            <Drawer.Screen name="Main" component={ScreenStack} />
          </Drawer.Navigator>
        </LockGate>
      </WorkspaceContext.Provider>
    </ProfileContext.Provider>
  );
};

const styles = StyleSheet.create({
  drawer: {
    width: sizes.sidebar,
    borderRightWidth: 0,
    backgroundColor: palette.navy,
  },
});

export default WorkspaceNavigator;
