import type { Mount } from '../../http/router';

export const mountFiles: Mount = () => {};
