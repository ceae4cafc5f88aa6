export * from './devices';
export * from './signIn';
export * from './sso';
