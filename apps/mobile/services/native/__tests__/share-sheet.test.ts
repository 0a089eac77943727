import { shareAsync } from 'expo-sharing';
import { shareSheet } from '../share-sheet';

// Both platforms resolve without a value, whether the user shares or cancels.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const POSTER_URI = 'file:///documents/poster.png';

test.each([
    ['image/png', 'public.png'],
    ['text/csv', 'public.comma-separated-values-text'],
] as const)('describes %s to both platforms', async (mimeType, UTI) => {
    await shareSheet.shareFile(POSTER_URI, mimeType);

    expect(shareAsync).toHaveBeenCalledWith(POSTER_URI, { mimeType, UTI });
});

test('a double tap opens one sheet', async () => {
    await Promise.all([
        shareSheet.shareFile(POSTER_URI, 'image/png'),
        shareSheet.shareFile(POSTER_URI, 'image/png'),
    ]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('the sheet opens again after a failure', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
    await expect(shareSheet.shareFile(POSTER_URI, 'image/png')).rejects.toThrow('Failed to share');

    await shareSheet.shareFile(POSTER_URI, 'image/png');

    expect(shareAsync).toHaveBeenCalledTimes(2);
});
