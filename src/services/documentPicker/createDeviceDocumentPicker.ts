// SKELETON(files): not implemented yet.
import type { DocumentPicker } from './DocumentPicker';

export function createDeviceDocumentPicker(): DocumentPicker {
    throw new Error('Not implemented');
}
