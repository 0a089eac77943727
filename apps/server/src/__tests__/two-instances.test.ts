import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createFileForm, createJpeg, createSeries, createUser } from '../../test/factories';
import { readFigureImage, readMoonJellyPhoto, runIndexing } from '../../test/identify';
import { countEventListeners, sendRequest, startInstance } from '../../test/instances';
import { publishPost } from '../../test/post-factories';
import { connectTestSocket } from '../../test/socket-client';
import { createTestServer } from '../../test/test-server';
import { socketAttachments } from '../database/schema';
import { createIndexingPool } from '../features/identify/worker-pools';

const server = await createTestServer();

async function startTwoInstances() {
    const instances = [await startInstance(server), await startInstance(server)];
    await expect.poll(() => countEventListeners(server)).toBe(2);
    return instances;
}

/** Comments through one instance, and returns a reader of that post's events on another. */
async function commentAcrossInstances(author) {
    const [first, second] = await startTwoInstances();
    const post = await publishPost(server, author);
    const { socket, getPayloads } = await connectTestSocket(second.url);
    await socket.emitWithAck('post:join', post.id);
    await sendRequest(author, 'POST', `${first.url}/posts/${post.id}/comments`, {
        text: 'Nice find',
    });
    return () => getPayloads('comment:new');
}

test('a sign-in can alternate between instances', async () => {
    const [first, second] = await startTwoInstances();
    const email = 'alice@example.com';

    await first.app.inject({ method: 'POST', url: '/auth/code', body: { email } });
    const [code] = server.sentMails.at(-1).text.match(/\d{6}/);
    const session = await second.app.inject({
        method: 'POST',
        url: '/auth/verify',
        body: { email, code },
    });

    expect((await sendRequest(session.json(), 'GET', `${first.url}/me`)).status).toBe(200);
});

test('an upload to one instance is served by the other', async () => {
    const [first, second] = await startTwoInstances();

    const upload = await sendRequest(
        await createUser(server),
        'POST',
        `${first.url}/media`,
        createFileForm(await createJpeg())
    );

    expect((await second.app.inject((await upload.json()).url)).statusCode).toBe(200);
});

test('a comment reaches a socket of the other instance', async () => {
    const getComments = await commentAcrossInstances(await createUser(server));

    await expect.poll(getComments).toMatchObject([{ text: 'Nice find' }]);
});

test('an event whose list of blocked users is too large for NOTIFY reaches the other instance', async () => {
    const author = await createUser(server);
    await server.database.execute(sql`
        with blocked_users as (
            insert into users (email) select 'blocked' || n from generate_series(1, 250) n returning id
        )
        insert into blocks (blocker_id, blocked_id) select ${author.id}, id from blocked_users`);

    const getComments = await commentAcrossInstances(author);

    await expect.poll(getComments).toMatchObject([{ text: 'Nice find' }]);
    expect(await server.database.$count(socketAttachments)).toBe(1);
});

test("a sign-out drops the session's socket on the other instance", async () => {
    const [first, second] = await startTwoInstances();
    const user = await createUser(server);
    const { socket } = await connectTestSocket(second.url, user);

    await sendRequest(user, 'POST', `${first.url}/auth/sign-out`);

    await expect.poll(() => socket.connected).toBe(false);
});

test('both instances identify an item that is indexed once, after they start', async () => {
    const instances = await startTwoInstances();
    const pool = createIndexingPool(1);
    onTestFinished(() => pool.close());
    const { items } = await createSeries(server, { images: [await readFigureImage('moon-jelly')] });
    const [user, photo] = [await createUser(server), await readMoonJellyPhoto()];

    await runIndexing(server, pool);

    for (const { url } of instances) {
        const response = await sendRequest(user, 'POST', `${url}/identify`, createFileForm(photo));
        expect((await response.json()).candidates).toMatchObject([{ itemId: items[0].id }]);
    }
});
