import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Built from random bytes, because browsers offer `randomUUID` only over HTTPS. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
