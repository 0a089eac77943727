import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUser } from '../../../../test/factories';
import { publishComment, publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';
import { reports } from '../../../database/schema';

const server = await createTestServer();
const author = await createUser(server);
const reporter = await createUser(server);

describe.each(['post', 'comment'])('a report of a %s', (targetType) => {
    let targetId: string;

    beforeEach(async () => {
        const post = await publishPost(server, author);
        targetId =
            targetType === 'post' ? post.id : (await publishComment(server, author, post)).id;
    });

    async function sendReport(fields = {}) {
        const body = { targetType, targetId, reason: 'spam', ...fields };
        return (await server.request('POST', '/reports', { as: reporter, body })).json();
    }

    function deleteTarget() {
        return server.request('DELETE', `/${targetType}s/${targetId}`, { as: author });
    }

    function readReports() {
        return server.database.select().from(reports).where(eq(reports.targetId, targetId));
    }

    test('is open', async () => {
        expect(await sendReport()).toEqual({
            id: expect.any(String),
            targetType,
            targetId,
            reporterId: reporter.id,
            reason: 'spam',
            state: 'open',
        });
    });

    test('is stored once for each reporter, with the latest reason', async () => {
        await Promise.all([sendReport(), sendReport()]);
        await sendReport({ reason: 'scam' });

        expect(await readReports()).toMatchObject([{ reason: 'scam' }]);
    });

    test('needs a reason', async () => {
        expect((await sendReport({ reason: ' ' })).code).toBe('invalid_request');
    });

    test('needs a target of its targetType', async () => {
        const otherType = targetType === 'post' ? 'comment' : 'post';

        expect((await sendReport({ targetType: otherType })).code).toBe('not_found');
    });

    test('is rejected once the target is deleted', async () => {
        await deleteTarget();

        expect((await sendReport()).code).toBe('not_found');
    });

    test('is resolved by the deletion of the target', async () => {
        await sendReport();

        await deleteTarget();

        expect(await readReports()).toMatchObject([{ state: 'resolved' }]);
    });
});
