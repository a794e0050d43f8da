import type { BackgroundTask } from '@/core/adapters/backgroundTask/BackgroundTask';

/** A closed browser tab runs no code, so the preview has no background task. */
export const disabledBackgroundTask: BackgroundTask = {
  defineTask: () => {},
  setTaskEnabled: async () => {},
};
