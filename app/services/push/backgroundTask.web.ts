import type {BackgroundTask} from './push';

/** A browser does not wake a closed page. */
export const backgroundTask: BackgroundTask = {
  schedule: async () => {},
  cancel: async () => {},
};
