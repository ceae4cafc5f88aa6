/** What the app and the server agree on: shapes, routes, limits, refusals and pure rules. */

export * from './common/endpoint';
export * from './common/fields';
export * from './common/language';
export * from './common/text';
export * from './common/timeZone';
export * from './events';
export * from './refusals';

export * from './admin';
export * from './audit';
export * from './auth';
export * from './bookmarks';
export * from './circulars';
export * from './files';
export * from './mentions';
export * from './messages';
export * from './operations';
export * from './people';
export * from './push';
export * from './reactions';
export * from './receipts';
export * from './rooms';
export * from './roster';
export * from './search';
export * from './transcripts';
export * from './wiki';
export * from './wikiCheckboxes';
