import { getDocumentAsync } from 'expo-document-picker';
import { files } from '../files';

// expo-file-system runs on the in-memory native module that the package ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function storeText(relativePath: string, text: string) {
    await files.storeFile(await files.writeTemporaryText('source.txt', text), relativePath);
}

async function readStoredText(relativePath: string) {
    const uri = await files.findStoredFile(relativePath);
    return uri && Buffer.from(await files.readBytes(uri)).toString();
}

test('storeFile creates missing directories', async () => {
    await storeText('drafts/photos/1.txt', 'content');

    expect(await readStoredText('drafts/photos/1.txt')).toBe('content');
});

test('storeFile replaces an existing file', async () => {
    await storeText('replaced.txt', 'first');
    await storeText('replaced.txt', 'second');

    expect(await readStoredText('replaced.txt')).toBe('second');
});

test.each(['posters/1.txt', 'posters'])('deleteStoredPath(%s) removes the file', async (path) => {
    await storeText('posters/1.txt', 'content');

    await files.deleteStoredPath(path);

    expect(await files.findStoredFile('posters/1.txt')).toBeNull();
});

test('deleteStoredPath accepts a path that does not exist', async () => {
    await expect(files.deleteStoredPath('missing')).resolves.toBeUndefined();
});

test('writeTemporaryText writes UTF-8 and keeps a byte-order mark', async () => {
    const uri = await files.writeTemporaryText('collection.csv', '\uFEFF兔');

    expect([...(await files.readBytes(uri))]).toEqual([0xef, 0xbb, 0xbf, 0xe5, 0x85, 0x94]);
});

test('pickDocument measures a file whose provider reports no size', async () => {
    const uri = await files.writeTemporaryText('copy.csv', 'a,b');
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri, name: 'shelf.csv' }],
    });

    expect(await files.pickDocument()).toEqual({ uri, name: 'shelf.csv', byteCount: 3 });
});

test('pickDocument returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickDocument()).toBeNull();
});

test('createUploadBody appends the file by URI, name and type', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');

    await files.createUploadBody('file:///cache/crop.jpg', 'image/jpeg');

    expect(append).toHaveBeenCalledWith('file', {
        uri: 'file:///cache/crop.jpg',
        name: 'crop.jpg',
        type: 'image/jpeg',
    });
});
