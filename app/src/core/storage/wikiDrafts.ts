import type { Wiki } from '@kairan/contract';

/** The unsaved text of a room's wiki editor. */
export interface WikiDraft {
  body: string;
  /** The version that `body` was derived from. */
  base: Pick<Wiki, 'body' | 'version'>;
}
