import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSlotEntries } from '../hooks/useSlotEntries';
import { renderScreenLayout } from './renderScreenLayout';

const Stack = createNativeStackNavigator();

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
