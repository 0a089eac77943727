import type { Gallery, ShareSheet } from '@/services/types';
import { getFileName } from './file-uris';
import { DOWNLOAD_PREFIXES } from './preview-settings';
import { hasPermission } from './system-settings';

function downloadFile(uri: string, namePrefix: string): void {
    const link = document.createElement('a');
    link.href = uri;
    link.download = namePrefix + getFileName(uri);
    link.click();
}

export const shareSheet: ShareSheet = {
    async shareFile(uri: string): Promise<void> {
        downloadFile(uri, DOWNLOAD_PREFIXES.shareSheet);
    },
};

export const gallery: Gallery = {
    async saveImage(uri: string): Promise<'saved' | 'denied'> {
        if (!hasPermission('gallery')) return 'denied';
        downloadFile(uri, DOWNLOAD_PREFIXES.gallery);
        return 'saved';
    },
};
