/** On SIGINT or SIGTERM, calls `stop()` on each of `components` in order and exits. */
export function stopOnSignal(components) {
  let isStopping = false;
  async function stopComponents() {
    if (isStopping) {
      return;
    }
    isStopping = true;
    for (const component of components) {
      await component.stop();
    }
    process.exit(0);
  }
  process.on('SIGINT', stopComponents);
  process.on('SIGTERM', stopComponents);
}
