import LIMITS from '../../api/limits.json';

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
