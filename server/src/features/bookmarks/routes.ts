import type { Mount } from '../../http/router';

export const mountBookmarks: Mount = () => {};
