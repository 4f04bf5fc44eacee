export const fakeBackgroundFetch = {};
