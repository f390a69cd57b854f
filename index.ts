import './src/config/intlPolyfills';
import './src/config/cryptoPolyfill';

import { registerApp } from './App';
import { createFirebaseServices } from './src/config/firebase';
import { createNativeGateways } from './src/gateways/createNativeGateways';

registerApp({ firebase: createFirebaseServices(), gateways: createNativeGateways() });
