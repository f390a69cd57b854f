import { initializeApp } from 'firebase-admin/app';

import { createBaselineCallable } from './baseline';
import { createDevServerDependencies } from './dependencies';
import { createFunctions } from '../../functions/src/createFunctions';

const dependencies = createDevServerDependencies(initializeApp());

module.exports = {
  ...createFunctions(dependencies),
  readOneDocument: createBaselineCallable(dependencies.firestore),
};
