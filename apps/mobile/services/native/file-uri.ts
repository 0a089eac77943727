/** The cropper and view-shot return a `file:` URI on Android and a bare path on iOS. */
export function toFileUri(pathOrUri: string): string {
    return pathOrUri.startsWith('file:') ? pathOrUri : `file://${pathOrUri}`;
}
