// uuid reads crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { IosRoot } from './src/platform/ios/IosRoot';

AppRegistry.registerComponent(appName, () => IosRoot);
