import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { nativeDevice } from './native';

const Root = () => <App device={nativeDevice} />;

AppRegistry.registerComponent(appName, () => Root);
