import type { DeviceToken, Language, PushNotification } from '@kairan/contract';

export interface PushRecipient extends DeviceToken {
  userId: string;
  /** The app's language when it last registered `token`. */
  language: Language;
}

/** The server's counterpart of the app's `PushService`. An entry point passes it to `startServer`. */
export interface PushGateway {
  /** `recipients` is never empty. A rejection is logged and is not retried. */
  sendNotification(recipients: PushRecipient[], notification: PushNotification): Promise<void>;
}
