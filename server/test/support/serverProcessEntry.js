import {loadDevConfig} from '../../dev/devConfig.js';
import {startDevServer} from '../../dev/devServer.js';
import {startWorker} from '../../src/jobs/worker.js';
import {stopOnSignal} from '../../src/shutdown.js';

// The IPC channel closes if the test runner is killed.
process.on('disconnect', () => process.exit(1));

const server = await startDevServer(loadDevConfig(process.env));
const worker = await startWorker(server.dependencies);
stopOnSignal([worker, server]);
process.send('ready');
