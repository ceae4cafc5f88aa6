import type { Mount } from '../../http/router';

export const mountPush: Mount = () => {};
