/** Merges the rooms' candidates into one page of exact matches, newest first. */

import { containsAllWords, SEARCH_PAGE_SIZES, type List } from '@kairan/contract';
import type { Db } from '../../db/database';
import { pageOf } from '../../db/paging';
import {
  findCandidateBlocks,
  loadCandidates,
  type Candidate,
  type CandidateBlock,
  type SearchCriteria,
} from './candidates';
import { compareSortKeys, encodeCursor, type SortKey } from './sortKey';

// A request that reaches either limit returns its matches so far, with a cursor.
const BLOCKS_PER_REQUEST = 2000;
export const CANDIDATES_PER_REQUEST = 5000;

const BLOCKS_PER_READ = 64;

interface BlockRange {
  blocks: CandidateBlock[];
  /** The first block after `blocks`, if there is one. */
  nextBlock?: CandidateBlock;
}

function isBeforeCursor(key: SortKey, { cursor }: SearchCriteria): boolean {
  return !cursor || compareSortKeys(key, cursor) < 0;
}

/** Many blocks can span the cursor. `limit` grows to cover them, so that the cursor advances. */
async function findBlockRange(
  db: Db,
  criteria: SearchCriteria,
  limit: number,
): Promise<BlockRange> {
  const blocks = await findCandidateBlocks(db, criteria, limit + 1);
  const nextBlock = blocks[limit];
  if (nextBlock && !isBeforeCursor(nextBlock, criteria)) {
    return findBlockRange(db, criteria, limit * 2);
  }
  return { blocks: blocks.slice(0, limit), nextBlock };
}

export async function findMatches(db: Db, criteria: SearchCriteria): Promise<List<Candidate>> {
  const { blocks, nextBlock } = await findBlockRange(db, criteria, BLOCKS_PER_REQUEST);
  // Keyed by id, because a message can be a candidate in both the index and the queue.
  const matches = new Map<string, Candidate>();
  let candidateCount = 0;

  while (true) {
    const candidates = await loadCandidates(db, blocks.splice(0, BLOCKS_PER_READ));
    candidateCount += candidates.length;
    for (const candidate of candidates) {
      if (isBeforeCursor(candidate, criteria) && containsAllWords(candidate.text, criteria.words)) {
        matches.set(candidate.id, candidate);
      }
    }

    // Every unread candidate is older than `boundary`, so newer matches have their final order.
    const boundary = blocks[0] ?? nextBlock;
    const orderedMatches = [...matches.values()]
      .filter((match) => !boundary || compareSortKeys(match, boundary) >= 0)
      .sort((a, b) => compareSortKeys(b, a));
    const page = pageOf(orderedMatches, SEARCH_PAGE_SIZES.messages, encodeCursor);
    if (page.next || !boundary) return page;

    const isLimitReached = blocks.length === 0 || candidateCount >= CANDIDATES_PER_REQUEST;
    if (isLimitReached && isBeforeCursor(boundary, criteria)) {
      return { items: page.items, next: encodeCursor(boundary) };
    }
  }
}
