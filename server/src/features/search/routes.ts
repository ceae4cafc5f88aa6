import type { Mount } from '../../http/router';

export const mountSearch: Mount = () => {};
