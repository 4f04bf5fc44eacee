import timekeeper from 'timekeeper';

import {createDatabaseIfMissing} from './databases.js';
import {ConfigError} from '../src/config.js';
import {startWorker} from '../src/jobs/worker.js';
import {prepareDatabase} from '../src/prepareDatabase.js';
import {stopOnSignal} from '../src/shutdown.js';
import {seedDemoData} from './demoData/seedDemoData.js';
import {loadDevConfig} from './devConfig.js';
import {startDevServer} from './devServer.js';
import {TEST_LOGINS} from './testLogins.js';

function printOutboxEntry({channel, recipient, body}) {
  if (channel !== 'push') {
    console.log(`${channel} to ${recipient}: ${body}`);
  }
}

function printTestLogins() {
  console.log('Test logins (sign-in codes are printed here):');
  for (const {identifier, description} of Object.values(TEST_LOGINS)) {
    console.log(`  ${identifier.padEnd(20)}${description}`);
  }
}

try {
  if (process.env.START_TIME) {
    timekeeper.travel(new Date(process.env.START_TIME));
  }
  const config = loadDevConfig(process.env);
  await createDatabaseIfMissing(config.databaseUrl);
  await prepareDatabase(config.databaseUrl);
  await seedDemoData(config, {
    photoDirectory: process.env.SEED_PHOTO_DIRECTORY,
  });

  const server = await startDevServer(config, {
    onOutboxEntry: printOutboxEntry,
  });
  const worker = await startWorker(server.dependencies);
  stopOnSignal([worker, server]);
  console.log(`Server: ${config.publicUrl}`);
  printTestLogins();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
