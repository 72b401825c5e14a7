import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { nativeDevice } from '.';
import { removeTemporaryFiles } from './temporaryFiles';

/** Registers the root component, which passes `appProps` on to `App`. */
export function registerApp(appProps) {
  const Root = () => <App device={nativeDevice} {...appProps} />;
  AppRegistry.registerComponent(appName, () => Root);
  removeTemporaryFiles().catch(console.error);
}
