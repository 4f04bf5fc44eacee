import {ConfigError, loadConfig} from './config.js';
import {createGateways} from './gateways/createGateways.js';
import {startWorker} from './jobs/worker.js';
import {startServer} from './server.js';
import {stopOnSignal} from './shutdown.js';

try {
  const config = loadConfig(process.env);
  const server = await startServer({config, createGateways});
  const worker = await startWorker(server.dependencies);
  stopOnSignal([worker, server]);
  server.dependencies.logger.info(
    {host: config.host, port: config.port},
    'Listening',
  );
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
