import { pushApi, type DeviceToken, type PushNotification } from '@kairan/contract';
import type { Http } from './http';

export interface PushEvent {
  /** `received`: delivered to the running app. `opened`: the user tapped a system notification. */
  type: 'received' | 'opened';
  notification: PushNotification;
}

/** An entry point passes an implementation as `Device.push`. Without one, the app has badges only. */
export interface PushService {
  /**
   * Resolves with the device's token, or with null if the notification permission is denied.
   * It is called repeatedly, and must prompt only while the permission is undetermined.
   */
  register(): Promise<DeviceToken | null>;
  /** Returns a function that unsubscribes `listener`. */
  onNotification(listener: (event: PushEvent) => void): () => void;
}

export const registerDevice = (http: Http, body: DeviceToken) =>
  http.call(pushApi.registerDevice, { body });
