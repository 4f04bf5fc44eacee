import {randomBytes} from 'node:crypto';

import {dropDatabases} from '../../dev/databases.js';

/** Names this run's databases, one for each worker, and drops them afterwards. */
export default function setUpRun(project) {
  const databasePrefix = `preen_test_${randomBytes(4).toString('hex')}_`;
  project.provide('databasePrefix', databasePrefix);
  return () => dropDatabases(databasePrefix);
}
