/** Tests run the scheduled task through `window.runBackgroundFetch()`. */
export const fakeBackgroundFetch = {
  async scheduleTask(task) {
    window.runBackgroundFetch = task;
    return true;
  },
};
