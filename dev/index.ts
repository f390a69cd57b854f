import '../src/config/intlPolyfills';
import '../src/config/cryptoPolyfill';

import { createElement } from 'react';

import { registerApp } from '../App';
import { createDevDependencies } from './app/createDevDependencies';
import { DevPanel } from './panel/DevPanel';

const { dependencies, phoneState } = createDevDependencies();

registerApp(dependencies, createElement(DevPanel, { phoneState }));
