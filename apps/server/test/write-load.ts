import { createFileForm, createJpeg, createSeries, createUser, type TestUser } from './factories';
import { sendRequest } from './instances';
import type { TestServer } from './test-server';

const WRITER_COUNT = 6;

/** After the write, the response to `GET url` as `user` holds `expectedText`. */
type AcknowledgedWrite = { user: TestUser; url: string; expectedText: string };

export type WriteLoad = {
    acknowledgedWrites: AcknowledgedWrite[];
    /** Resolves to the failure that stopped each writer: "HTTP <status>" or a network error. */
    failures: Promise<string[]>;
};

/** Starts writers that upload, post, comment, follow and mark items until a request fails. */
export function startWriteLoad(server: TestServer, serverUrl: string): WriteLoad {
    const acknowledgedWrites: AcknowledgedWrite[] = [];

    async function writeAsNewUser(
        followeeId: string,
        itemId: string,
        photo: Buffer
    ): Promise<void> {
        const user = await createUser(server);
        async function sendWrite(
            method: 'POST' | 'PUT',
            path: string,
            body?: object
        ): Promise<string> {
            const response = await sendRequest(user, method, `${serverUrl}${path}`, body);
            if (!response.ok) throw new Error(`HTTP ${response.status}`);
            return response.text();
        }
        function recordWrite(url: string, expectedText: string): void {
            acknowledgedWrites.push({ user, url, expectedText });
        }

        await sendWrite('PUT', `/follows/${followeeId}`);
        recordWrite(`/users/${user.id}/following`, followeeId);
        const ownership = { status: 'owned', quantity: 1, note: '', updatedAt: new Date() };
        await sendWrite('PUT', `/ownership/${itemId}`, ownership);
        recordWrite('/me/ownership', itemId);
        const upload = JSON.parse(await sendWrite('POST', '/media', createFileForm(photo)));
        recordWrite(upload.url, 'WEBP');
        const post = JSON.parse(await sendWrite('POST', '/posts', { photoUrls: [upload.url] }));
        recordWrite(`/posts/${post.id}`, upload.url.split('/media/')[1]);
        const commentsPath = `/posts/${post.id}/comments`;
        recordWrite(
            commentsPath,
            JSON.parse(await sendWrite('POST', commentsPath, { text: 'Nice find' })).id
        );
    }

    async function writeUntilFailure(): Promise<never> {
        const [followee, series, photo] = await Promise.all([
            createUser(server),
            createSeries(server),
            createJpeg(),
        ]);
        while (true) {
            for (const item of series.items) await writeAsNewUser(followee.id, item.id, photo);
        }
    }

    const writers = Array.from({ length: WRITER_COUNT }, () =>
        writeUntilFailure().catch((error: Error) => error.message)
    );
    return { acknowledgedWrites, failures: Promise.all(writers) };
}

/** Returns the URL of each acknowledged write that cannot be read back. */
export async function listLostWrites(
    server: TestServer,
    { acknowledgedWrites }: WriteLoad
): Promise<string[]> {
    const lostUrls: string[] = [];
    for (const { user, url, expectedText } of acknowledgedWrites) {
        const response = await server.request('GET', url, { as: user });
        if (response.statusCode !== 200 || !response.body.includes(expectedText))
            lostUrls.push(url);
    }
    return lostUrls;
}
