// In the browser a local file is an object URL. Its name is kept here, since the URL has none.
const fileNames = new Map<string, string>();

export function createFileUri(content: Blob, fileName: string): string {
    const uri = URL.createObjectURL(content);
    fileNames.set(uri, fileName);
    return uri;
}

/** Throws for a remote URL, as the native modules that require a `file:` URI do. */
export function getFileName(uri: string): string {
    const fileName = fileNames.get(uri);
    if (!fileName) throw new Error(`uri is not a local file: ${uri}`);
    return fileName;
}

export async function readBlob(uri: string): Promise<Blob> {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
    return response.blob();
}
