import type { Mount } from '../../http/router';

export const mountWiki: Mount = () => {};
