import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundTask} from './push';

// The system wakes an app less often if it is not told that a task has ended.
const finish = (taskId: string): void => BackgroundFetch.finish(taskId);

export const backgroundTask: BackgroundTask = {
  async schedule(everyMinutes, work) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: everyMinutes,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => work().finally(() => finish(taskId)),
      finish,
    );
  },

  async cancel() {
    await BackgroundFetch.stop();
  },
};

/** Android runs this, with no screens, once the app has been closed. */
export const runHeadless = (work: () => Promise<void>): void =>
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : work().finally(() => finish(taskId)),
  );
