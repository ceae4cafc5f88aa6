/**
 * Bit-sliced Bloom filters. Each message has a filter of `SLICE_COUNT` bits over its n-grams. A
 * block's signature stores its messages' filters transposed: bit `seq % BLOCK_SIZE` of slice `i`
 * is bit `i` of that message's filter. ANDing a query's slices thus tests 32 messages at once.
 *
 * Changing a constant or the hash function requires a migration that enqueues every block.
 */

/** The bit width of a PostgreSQL integer. The `enqueue_search_blocks` trigger uses the same value. */
export const BLOCK_SIZE = 32;
/** 8,000 bytes, so that a row of `search_blocks` fits in one PostgreSQL page. */
const SLICE_COUNT = 2000;
const HASHES_PER_GRAM = 3;
/** Any subset of a query's slices gives correct results. More than this adds little selectivity. */
const MAX_QUERY_SLICES = 32;

const MAX_GRAM_LENGTH = 3;
const SPACE_CODE = 0x20;
const MAX_ASCII_CODE = 0x7f;

/** One round of a multiplicative hash. The result is a non-negative 31-bit integer. */
function mixHash(value: number): number {
  const product = Math.imul(value, 0x9e3779b1);
  return (product ^ (product >>> 15)) >>> 1;
}

/** Visits the slices of every unigram, bigram and ASCII trigram that contains no whitespace. */
function forEachSliceIndex(foldedText: string, visit: (sliceIndex: number) => void): void {
  for (let start = 0; start < foldedText.length; start++) {
    const maxLength = Math.min(MAX_GRAM_LENGTH, foldedText.length - start);
    let gramHash = 0;
    let isAscii = true;
    for (let length = 1; length <= maxLength; length++) {
      const code = foldedText.charCodeAt(start + length - 1);
      isAscii &&= code <= MAX_ASCII_CODE;
      if (code <= SPACE_CODE || (length === MAX_GRAM_LENGTH && !isAscii)) break;
      gramHash = mixHash(gramHash ^ code);
      for (let hashIndex = 0; hashIndex < HASHES_PER_GRAM; hashIndex++) {
        visit(mixHash(gramHash ^ hashIndex) % SLICE_COUNT);
      }
    }
  }
}

export function buildSignature(messages: { seq: number; foldedText: string }[]): Int32Array {
  const signature = new Int32Array(SLICE_COUNT);
  for (const { seq, foldedText } of messages) {
    const messageBit = 1 << (seq % BLOCK_SIZE);
    forEachSliceIndex(foldedText, (sliceIndex) => {
      signature[sliceIndex] = (signature[sliceIndex] ?? 0) | messageBit;
    });
  }
  return signature;
}

/** The slices in which every message that contains all of `words` has its bit set. */
export function getQuerySliceIndexes(words: string[]): number[] {
  const sliceIndexes = new Set<number>();
  forEachSliceIndex(words.join(' '), (sliceIndex) => sliceIndexes.add(sliceIndex));
  // Indexes are hash values, so the lowest ones are a uniform sample of all the words' n-grams.
  return [...sliceIndexes].sort((a, b) => a - b).slice(0, MAX_QUERY_SLICES);
}

/** The `seq` of each message whose bit is set in `messageMask`. */
export function decodeMessageMask(blockIndex: number, messageMask: number): number[] {
  const seqs: number[] = [];
  for (let bit = 0; bit < BLOCK_SIZE; bit++) {
    if (messageMask & (1 << bit)) seqs.push(blockIndex * BLOCK_SIZE + bit);
  }
  return seqs;
}
