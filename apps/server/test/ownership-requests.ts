import type { Ownership, OwnershipPage, OwnershipWrite } from '@boxling/contract';
import { expect } from 'vitest';
import type { TestUser } from './factories';
import type { TestServer } from './test-server';

/** Writes one record through the API: by default one copy, later than every earlier write. */
export async function putOwnership(
    server: TestServer,
    user: TestUser,
    item: { id: string },
    fields: Partial<OwnershipWrite> = {}
): Promise<Ownership> {
    server.clock.advance(10);
    const updatedAt = server.clock.now().toISOString();
    const body = { status: 'owned', quantity: 1, note: '', updatedAt, ...fields };
    const response = await server.request('PUT', `/ownership/${item.id}`, { as: user, body });
    expect(response.statusCode).toBe(200);
    return response.json();
}

export async function pullOwnership(
    server: TestServer,
    user: TestUser,
    cursor = ''
): Promise<OwnershipPage> {
    return (await server.request('GET', `/me/ownership?cursor=${cursor}`, { as: user })).json();
}

export async function getOwnedCount(server: TestServer, user: TestUser): Promise<number> {
    return (await server.request('GET', '/me', { as: user })).json().ownedCount;
}
