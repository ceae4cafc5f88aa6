import { createSeededRandom } from '../../../dev/random';

/** `FAULT_RUN=long` injects ten times as many faults and uses production-cost password hashes. */
export const IS_LONG_RUN = process.env.FAULT_RUN === 'long';
export const FAULT_COUNT = IS_LONG_RUN ? 30 : 3;
export const TEST_OPTIONS = { timeout: IS_LONG_RUN ? 1_800_000 : 180_000 };

export const createRandom = () => createSeededRandom(Number(process.env.FAULT_SEED ?? 1));
