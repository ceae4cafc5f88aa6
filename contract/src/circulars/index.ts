export * from './confirmations';
export * from './definition';
