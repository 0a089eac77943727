/** The state of data that is downloaded once and then kept on the phone. */
export type DownloadStatus = 'loading' | 'ready' | 'offline' | 'error';

type DownloadState = {
    /** True once device storage has been read. */
    isLoaded: boolean;
    isDownloaded: boolean;
    hasError: boolean;
    isOnline: boolean;
};

export function getDownloadStatus(state: DownloadState): DownloadStatus {
    if (!state.isLoaded) return 'loading';
    if (state.isDownloaded) return 'ready';
    if (!state.isOnline) return 'offline';
    return state.hasError ? 'error' : 'loading';
}
