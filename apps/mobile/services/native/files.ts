import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { Files, PickedDocument } from '../types';

declare global {
    interface FormData {
        /** React Native streams a part of this shape from the file at `uri`. */
        append(name: string, value: { uri: string; name: string; type: string }): void;
    }
}

export const files: Files = {
    async storeFile(sourceUri: string, relativePath: string): Promise<void> {
        const destination = new File(Paths.document, relativePath);
        destination.parentDirectory.create({ intermediates: true, idempotent: true });
        await new File(sourceUri).copy(destination, { overwrite: true });
    },

    async findStoredFile(relativePath: string): Promise<string | null> {
        const file = new File(Paths.document, relativePath);
        return file.exists ? file.uri : null;
    },

    async deleteStoredPath(relativePath: string): Promise<void> {
        // `exists` is true only for an entry of the matching kind; `delete` throws otherwise.
        const entries = [
            new File(Paths.document, relativePath),
            new Directory(Paths.document, relativePath),
        ];
        entries.find((entry) => entry.exists)?.delete();
    },

    async writeTemporaryText(fileName: string, text: string): Promise<string> {
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        // Written as bytes, so that no native string conversion can drop a byte-order mark.
        file.write(new TextEncoder().encode(text));
        return file.uri;
    },

    async readBytes(uri: string): Promise<Uint8Array> {
        return new File(uri).bytes();
    },

    async pickDocument(): Promise<PickedDocument | null> {
        // No type filter: providers report CSV files under several unrelated MIME types.
        const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return null;
        // A provider may report no size, so it is read from the copy.
        return { uri: asset.uri, name: asset.name, byteCount: new File(asset.uri).size };
    },

    async createUploadBody(uri: string, mimeType: string): Promise<FormData> {
        const body = new FormData();
        body.append('file', { uri, name: Paths.basename(uri), type: mimeType });
        return body;
    },
};
