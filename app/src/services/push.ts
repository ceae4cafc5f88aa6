export interface PushService {}
