import { initializeApp } from 'firebase-admin/app';

import { createDevServerDependencies } from './dependencies';
import { createFunctions } from '../../functions/src/createFunctions';

module.exports = createFunctions(createDevServerDependencies(initializeApp()));
