interface BlockColumns {
  roomId: string;
  blockIndex: number;
  /** The range of the messages' `createdAt`, in microseconds since the epoch. */
  oldestTimeUs: number;
  newestTimeUs: number;
}

export interface SearchTables {
  searchBlocks: BlockColumns & { signature: number[] };
  /** Messages changed since their block was indexed. Triggers on `messages` insert the rows. */
  searchQueue: BlockColumns & { messageMask: number };
}
