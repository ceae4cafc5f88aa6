import { createHash, randomBytes } from 'node:crypto';

export const generateSecret = () => randomBytes(20).toString('hex');

/** For values from `generateSecret`, whose 160 random bits need no salt or key stretching. */
export const hashSecret = (secret: string) => createHash('sha256').update(secret).digest('hex');
