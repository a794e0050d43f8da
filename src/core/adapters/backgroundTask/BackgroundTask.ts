/** The app's periodic task, which the system runs at times of its own choosing. */
export type BackgroundTask = {
  /** Call it from the entry point's module scope: a background launch renders nothing. */
  defineTask: (runTask: () => Promise<void>) => void;
  setTaskEnabled: (isEnabled: boolean) => Promise<void>;
};
