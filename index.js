// This import must be first: other modules read these globals when they load.
import './src/services/native/install-globals';

import {AppRegistry} from 'react-native';

import {App} from '@app/app';
import {createNativeServices} from '@app/services/native/native-services';

import {name as appName} from './app.json';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
