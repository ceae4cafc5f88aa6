export * from './attachments';
export * from './fileTypes';
export * from './icons';
export * from './rules';
