import type { DeviceFiles } from '../../../services/deviceFiles';

export const phoneFiles: DeviceFiles = {};
