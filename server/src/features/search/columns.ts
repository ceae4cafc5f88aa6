/** Expressions over `messages` that the indexer and the search must compute identically. */

import { sql } from 'kysely';

/** The text and the file names. A query word has no line break, so it cannot match across two. */
export const SEARCHABLE_TEXT = sql<string>`case
  when cardinality(messages.attachment_ids) = 0 then messages.text
  else concat_ws(chr(10), messages.text, (
    select string_agg(file_name, chr(10)) from attachments where id = any(messages.attachment_ids)
  ))
end`;

export const CREATION_TIME_US = sql<number>`epoch_microseconds(messages.created_at)`;
