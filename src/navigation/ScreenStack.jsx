import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import LoadingState from '../components/common/LoadingState';
import { useSlotEntries } from '../hooks/useSlotEntries';
import ScreenFailure from './ScreenFailure';

const Stack = createNativeStackNavigator();

const renderScreenLayout = ({ children }) => (
  <ErrorBoundary FallbackComponent={ScreenFailure}>
    <Suspense fallback={<LoadingState />}>{children}</Suspense>
  </ErrorBoundary>
);

const ScreenStack = () => {
  const screens = useSlotEntries('screens');
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {screens.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

export default ScreenStack;
