import {DOUZ_SERVER_URL} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createNativeDevice} from './src/device/native/createNativeDevice';
import {createHttpClient} from './src/services/http/createHttpClient';
import {createHttpPaymentGateway} from './src/services/payments';

const http = createHttpClient({baseURL: DOUZ_SERVER_URL});
const backend = {http, payments: createHttpPaymentGateway(http)};
const device = createNativeDevice(DOUZ_SERVER_URL);

function Root() {
  return <App backend={backend} device={device} />;
}

AppRegistry.registerComponent(name, () => Root);
