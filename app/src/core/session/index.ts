export { AccountProvider } from './AccountProvider';
export * from './hooks';
export { SessionProvider } from './SessionProvider';
