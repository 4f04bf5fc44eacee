import LIMITS from '../api/limits.json';

export function normalizeHandle(text) {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export function isValidHandle(handle) {
  return (
    handle.length >= LIMITS.minHandleLength &&
    handle.length <= LIMITS.maxHandleLength &&
    new RegExp(LIMITS.handlePattern).test(handle)
  );
}

/** "Zoë O'Neil" gives "zoe_oneil". */
export function suggestHandle(displayName) {
  return displayName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9_\s-]/g, '')
    .trim()
    .replace(/[\s-]+/g, '_')
    .slice(0, LIMITS.maxHandleLength);
}
