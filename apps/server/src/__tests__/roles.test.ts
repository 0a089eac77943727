import { expect, test } from 'vitest';
import { createUser } from '../../test/factories';
import { listOperations } from '../../test/operations';
import { createTestServer } from '../../test/test-server';
import { buildRequest, createFixtures, createValidParts } from '../../test/valid-requests';

const server = await createTestServer();
const operations = await listOperations(server);

const EVERYONE = { visitor: 'ok', author: 'ok', otherCollector: 'ok', moderator: 'ok' };
const ACCOUNTS = { ...EVERYONE, visitor: 'unauthenticated' };
const AUTHOR_OR_MODERATOR = { ...ACCOUNTS, otherCollector: 'forbidden' };
const MODERATOR = { ...AUTHOR_OR_MODERATOR, author: 'forbidden' };

/** The product's rules, independent of what each route declares. The first match applies. */
const EXPECTED_OUTCOMES = [
    [/^DELETE \/(posts|comments)\//, AUTHOR_OR_MODERATOR],
    [/^(POST|PUT|PATCH|DELETE) \/(brands|series|items)/, MODERATOR],
    [/^GET \/reports| \/reports\/| \/suspensions/, MODERATOR],
    [/^POST \/auth\/(code|verify)$/, EVERYONE],
    [/^GET (?!\/me\b)/, EVERYONE],
    [/./, ACCOUNTS],
] as const;

/** Makes a valid request as `role`, about the post and comment of a new author. */
async function getOutcome(operation, role) {
    const author = await createUser(server);
    const caller =
        role === 'author'
            ? author
            : await createUser(server, { role: role === 'moderator' ? role : 'collector' });
    const parts = createValidParts(operation, await createFixtures(server, caller, author));
    const response = await server.app.inject(
        buildRequest(operation, parts, role === 'visitor' ? undefined : caller)
    );
    return response.statusCode < 300 ? 'ok' : response.json().code;
}

test.each(operations)('$method $path serves only its roles', async (operation) => {
    const route = `${operation.method} ${operation.path}`;
    const [, expected] = EXPECTED_OUTCOMES.find(([pattern]) => pattern.test(route));

    const outcomes = await Promise.all(
        Object.keys(expected).map(async (role) => [role, await getOutcome(operation, role)])
    );

    expect(Object.fromEntries(outcomes)).toEqual(expected);
});
