export interface SharedFile {
    /** A path in app storage. The recipient sees its file name. */
    path: string;
    mimeType: string;
}

export interface ShareContent {
    message?: string;
    files: SharedFile[];
}

export interface ShareSheet {
    /** Opens the system share sheet. Resolves when it closes, also if the user cancels. */
    shareContent(content: ShareContent): Promise<void>;
}
