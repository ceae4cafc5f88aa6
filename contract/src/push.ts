import * as z from 'zod';
import { endpoint } from './common/endpoint';

export const PUSH_LIMITS = { tokenLength: 2048, previewLength: 200 };

const deviceToken = z.object({
  token: z
    .string()
    .max(PUSH_LIMITS.tokenLength)
    .regex(/^[!-~]+$/, 'token must be printable ASCII without spaces'),
  platform: z.enum(['ios', 'android']),
});
export type DeviceToken = z.infer<typeof deviceToken>;

/** The payload that a `PushGateway` sends and a `PushService` receives. */
export interface PushNotification {
  /** The room that a tap on the notification opens. */
  roomId: string;
  title: string;
  body: string;
}

export const pushApi = {
  registerDevice: endpoint({
    method: 'POST',
    path: '/devices',
    summary: 'Register the push token of the calling session’s device',
    access: 'user',
    body: deviceToken,
  }),
};
