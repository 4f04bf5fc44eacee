export const fakeNotifications = {
  cancelAll: async () => {},
  getInitialUrl: async () => null,
  addUrlListener: () => () => {},
};
