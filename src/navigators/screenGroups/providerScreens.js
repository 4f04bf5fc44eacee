export const PROVIDER_SCREENS = [];
