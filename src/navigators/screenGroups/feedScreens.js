export const FEED_SCREENS = [];
