import type { Files, PickedDocument } from '@/services/types';
import { chooseFiles } from './file-chooser';
import { createFileUri, getFileName, readBlob } from './file-uris';
import { FILE_CACHE_NAME } from './preview-settings';

const storedUris = new Map<string, string>();

/** Stored files are kept in Cache Storage, so they survive a reload. */
export const files: Files = {
    async storeFile(sourceUri: string, relativePath: string): Promise<void> {
        const cache = await caches.open(FILE_CACHE_NAME);
        await cache.put(`/${relativePath}`, new Response(await readBlob(sourceUri)));
        storedUris.delete(relativePath);
    },

    async findStoredFile(relativePath: string): Promise<string | null> {
        const response = await caches.match(`/${relativePath}`, { cacheName: FILE_CACHE_NAME });
        if (!response) return null;
        const fileName = relativePath.slice(relativePath.lastIndexOf('/') + 1);
        const uri = storedUris.get(relativePath) ?? createFileUri(await response.blob(), fileName);
        storedUris.set(relativePath, uri);
        return uri;
    },

    async deleteStoredPath(relativePath: string): Promise<void> {
        const cache = await caches.open(FILE_CACHE_NAME);
        for (const request of await cache.keys()) {
            const { pathname } = new URL(request.url);
            if (`${pathname}/`.startsWith(`/${relativePath}/`)) await cache.delete(request);
        }
    },

    async writeTemporaryText(fileName: string, text: string): Promise<string> {
        return createFileUri(new Blob([text]), fileName);
    },

    async readBytes(uri: string): Promise<Uint8Array> {
        const blob = await readBlob(uri);
        return new Uint8Array(await blob.arrayBuffer());
    },

    async pickDocument(): Promise<PickedDocument | null> {
        const [file] = await chooseFiles({ accept: '*/*', multiple: false });
        if (!file) return null;
        return { uri: createFileUri(file, file.name), name: file.name, byteCount: file.size };
    },

    async createUploadBody(uri: string, mimeType: string): Promise<FormData> {
        const body = new FormData();
        body.append('file', new File([await readBlob(uri)], getFileName(uri), { type: mimeType }));
        return body;
    },
};
