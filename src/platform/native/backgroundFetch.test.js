import BackgroundFetch from 'react-native-background-fetch';

import {backgroundFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

it('finishes a task that fails', async () => {
  await backgroundFetch.scheduleTask(() =>
    Promise.reject(new Error('Request failed')),
  );
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;

  await handleEvent('task-id');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

it('resolves to false when background refresh is disabled', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(1);

  expect(await backgroundFetch.scheduleTask(jest.fn())).toBe(false);
});

it.each([
  [false, 1],
  [true, 0],
])(
  'finishes a headless event with timeout %s after %i runs',
  async (timeout, expectedRunCount) => {
    const task = jest.fn();
    backgroundFetch.registerHeadlessTask(task);

    await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({
      taskId: 'task-id',
      timeout,
    });

    expect(task).toHaveBeenCalledTimes(expectedRunCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
  },
);
