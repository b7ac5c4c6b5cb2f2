import { createAction } from '@reduxjs/toolkit';
import type { ExternalFile } from '@/services/fileSystem/FileSystem';

/** The entry point dispatches this once. The process may have been started in the background. */
export const appLaunched = createAction('lifecycle/appLaunched');

/** Storage is open and any recovery from a backup has ended. Features start their work here. */
export const appStarted = createAction('lifecycle/appStarted');

/** These four are dispatched only after `appStarted`. */
export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');
export const linkOpened = createAction<string>('lifecycle/linkOpened');
export const externalFileOpened = createAction<ExternalFile>('lifecycle/externalFileOpened');
