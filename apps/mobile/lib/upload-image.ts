import type { UploadedMedia } from '@boxling/contract';
import type { Files } from '@/services/types';
import { api } from './api';

const UPLOAD_TIMEOUT_MS = 60_000;

type UploadOptions = {
    mimeType?: 'image/jpeg' | 'image/png';
    /** Receives the uploaded fraction, from 0 to 1. */
    onProgress?: (fraction: number) => void;
};

export async function uploadImage(
    files: Files,
    uri: string,
    { mimeType = 'image/jpeg', onProgress }: UploadOptions = {}
): Promise<UploadedMedia> {
    const body = await files.createUploadBody(uri, mimeType);
    const response = await api.postForm<UploadedMedia>('/media', body, {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    });
    return response.data;
}
