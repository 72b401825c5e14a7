import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getFormatter } from '../../rules/formatter';
import Deferred from '../components/common/Deferred';
import LockGate from '../components/common/LockGate';
import Slot from '../components/common/Slot';
import { FormatterContext } from '../hooks/useFormatter';
import { useLayout } from '../hooks/useLayout';
import { ProfileContext } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { palette, sizes } from '../styles/theme';
import ScreenStack from './ScreenStack';
import Sidebar from './Sidebar';

const Drawer = createDrawerNavigator();
const renderSidebar = props => <Sidebar {...props} />;
// A drawer starts closed, so the first screen needn't wait for its links.
const renderDrawer = props => (
  <Deferred fallback={null}>{renderSidebar(props)}</Deferred>
);

const WorkspaceNavigator = () => {
  const { i18n } = useTranslation();
  const { workspace } = useServices();
  const { hasSidebar } = useLayout();
  const profile = useSelector(state => state.session.profile);
  if (!profile) {
    return null;
  }
  const formatter = getFormatter(i18n.language, profile.organization.timezone);

  return (
    <ProfileContext.Provider value={profile}>
      <WorkspaceContext.Provider value={workspace}>
        <FormatterContext.Provider value={formatter}>
          <StatusBar barStyle="dark-content" />
          <Deferred fallback={null}>
            <Slot name="background" />
          </Deferred>
          <LockGate>
            <Drawer.Navigator
              drawerContent={hasSidebar ? renderSidebar : renderDrawer}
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
        </FormatterContext.Provider>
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
