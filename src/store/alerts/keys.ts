/** The socket events after which everything derived from alerts is fetched again. */
export const ALERT_EVENTS = ['alert:new', 'alert:changed'] as const;

export const ALERT_LIST_KEY = ['alerts', 'list'] as const;
export const UNREAD_ALERTS_KEY = ['alerts', 'unread'] as const;
export const ALERT_CHANNELS_KEY = ['alerts', 'channels'] as const;
