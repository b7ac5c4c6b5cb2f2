export interface License {
    packageName: string;
    /** An SPDX identifier, or `null` for a license of the package's own. */
    licenseName: string | null;
    /** Empty if the package ships no license file. */
    text: string;
}
