/** The Socket.IO path of the local push relay, shared by the relay and its client. */
export const PUSH_RELAY_PATH = '/local-push/';
