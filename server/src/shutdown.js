import {SECOND_MS} from './time.js';

const SHUTDOWN_TIMEOUT_MS = 60 * SECOND_MS;

function exitAfterTimeout() {
  console.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}

/** On SIGINT or SIGTERM, calls `stop()` on each of `components` in order and exits. */
export function stopOnSignal(components) {
  let isStopping = false;
  async function stopComponents() {
    if (isStopping) {
      return;
    }
    isStopping = true;
    setTimeout(exitAfterTimeout, SHUTDOWN_TIMEOUT_MS);
    for (const component of components) {
      await component.stop();
    }
    process.exit(0);
  }
  process.on('SIGINT', stopComponents);
  process.on('SIGTERM', stopComponents);
}
