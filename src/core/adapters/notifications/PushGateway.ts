export type PushMessage = { spotId: string; title: string; body: string };

/** `received` while the app is in the foreground; `opened` when the user taps the notification. */
export type PushEvent = { type: 'received' | 'opened'; message: PushMessage };

export type PushGateway = {
  /** Asks for permission. Android lists `channelName` in the app's notification settings. */
  register: (channelName: string) => Promise<'granted' | 'denied'>;
  /** Returns the unsubscribe function. */
  onMessage: (listener: (event: PushEvent) => void) => () => void;
};
