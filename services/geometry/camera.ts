import type { Camera } from './types';

export const DEFAULT_CAMERA: Camera = { yaw: -0.65, pitch: 0.5, zoom: 1 };
