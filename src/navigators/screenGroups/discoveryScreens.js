export const DISCOVERY_SCREENS = [];
