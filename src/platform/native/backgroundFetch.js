import BackgroundFetch from 'react-native-background-fetch';

const MIN_INTERVAL_MINUTES = 15;

async function runTask(task, taskId) {
  // A failed task runs again at the next interval. The system throttles an app that does not finish one.
  await Promise.allSettled([task()]);
  BackgroundFetch.finish(taskId);
}

export const backgroundFetch = {
  /**
   * Runs the async `task` periodically while the app is in the background.
   * Resolves to false if the user or the system has disabled background refresh.
   */
  scheduleTask(task) {
    return BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runTask(task, taskId),
      taskId => BackgroundFetch.finish(taskId),
    ).then(
      () => true,
      () => false,
    );
  },

  /** Android runs `task` in place of the scheduled one once the app has been terminated. */
  registerHeadlessTask(task) {
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
    );
  },
};
