import type { ExternalFile } from '../fileSystem/FileSystem';

export interface DocumentPicker {
    /**
     * Opens the system picker, and resolves with no files if the user cancels. It offers every file,
     * because neither platform has types for .lrc or .sf2, so callers validate the content.
     */
    pickFiles(options: { allowsMultiple: boolean }): Promise<ExternalFile[]>;
    /** Describes the file behind a `file:` or `content:` URL that another app opened in Starling. */
    resolveFileUrl(url: string): Promise<ExternalFile>;
}
