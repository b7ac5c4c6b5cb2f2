// SKELETON(sync): not implemented yet.
import type { Cloud } from './Cloud';

export function createDeviceCloud(): Cloud {
    throw new Error('Not implemented');
}
