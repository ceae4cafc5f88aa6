import type { DeviceFiles } from '../../../services/deviceFiles';

export const browserFiles: DeviceFiles = {};
