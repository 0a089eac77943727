import { shareAsync } from 'expo-sharing';
import type { SharedFileType, ShareSheet } from '../types';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFileType, string> = {
    'image/png': 'public.png',
    'text/csv': 'public.comma-separated-values-text',
};

let openSheet: Promise<void> | null = null;

export const shareSheet: ShareSheet = {
    /** A call made while the sheet is open joins that sheet; Android would reject it. */
    shareFile(uri: string, fileType: SharedFileType): Promise<void> {
        openSheet ??= shareAsync(uri, {
            mimeType: fileType,
            UTI: UNIFORM_TYPE_IDENTIFIERS[fileType],
        }).finally(() => {
            openSheet = null;
        });
        return openSheet;
    },
};
