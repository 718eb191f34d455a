export type PushPermission = 'granted' | 'refused';

export interface PushMessage {
  /** A message replaces the notification that has the same `id`. */
  id: string;
  /** Selects the Android notification channel. */
  category: 'alert' | 'message';
  title: string;
  body: string;
  /** The `fulmara://` link that a press opens. */
  link: string;
}

/** Shows the messages that the server pushes on the socket as system notifications. */
export interface PushService {
  /** Reports an undecided permission as `refused`. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /**
   * Starts showing notifications. `token` identifies the recipient and is stored with each
   * notification, so it must not be a secret.
   */
  register(token: string): Promise<void>;
  /** Stops showing notifications and removes the displayed ones. */
  unregister(): Promise<void>;
  /** Does nothing while unregistered. Without the permission, it only calls `onMessage` handlers. */
  showNotification(message: PushMessage): Promise<void>;
  /** Calls `handler` for each message that arrives while registered. Returns an unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /**
   * Calls `handler` when a notification of the registered token is pressed. The press that launched
   * the app is reported during `register`, so subscribe first. Returns an unsubscribe function.
   */
  onNotificationPress(handler: (link: string) => void): () => void;
}
