/** Calls `listener(event.detail)` for each `eventName`. Returns the unsubscribe function. */
export function addWindowListener(eventName, listener) {
  const handleEvent = event => listener(event.detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}
