// SKELETON(library): not implemented yet.
import { appStarted } from '../lifecycle/actions';
import type { StartListening } from '../types';
import { scanLibrary } from './thunks';

export function addLibraryListeners(startListening: StartListening): void {
    startListening({ actionCreator: appStarted, effect: (_action, { dispatch }) => dispatch(scanLibrary()) });
}
