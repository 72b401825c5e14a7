import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../hooks/useServices';
import HaltedScreen from '../screens/auth/HaltedScreen';
import { createLinking } from './createLinking';
import { navigationRef } from './navigationRef';
import { preloadComponents } from './preloadedComponents';
import { renderScreenLayout } from './renderScreenLayout';
import WorkspaceNavigator from './WorkspaceNavigator';

const Stack = createNativeStackNavigator();
const documentTitle = { formatter: () => 'Kithline' };

/** An entry screen with a `status` exists only while the session has that status. */
const RootNavigation = () => {
  const { registry } = useServices();
  const status = useSelector(state => state.session.status);
  const userId = useSelector(state => state.session.profile?.user.id);
  const linking = useMemo(() => createLinking(registry), [registry]);
  if (status === 'restoring') {
    return null;
  }
  if (['storageFailed', 'openElsewhere'].includes(status)) {
    return <HaltedScreen status={status} />;
  }
  const entryScreens = registry
    .getEntries('entryScreens')
    .filter(screen => (screen.status ?? status) === status);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setTimeout(preloadComponents)}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Group navigationKey={userId ?? 'nobody'}>
          {status === 'signedIn' && (
            <Stack.Screen name="Workspace" component={WorkspaceNavigator} />
          )}
          {entryScreens.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigation;
