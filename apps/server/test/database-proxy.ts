import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type DatabaseProxy = { url: string; stop(): void; restart(): Promise<void> };

/** Forwards a loopback port to `databaseUrl`. To a client, stopping it is a database outage. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
    const { hostname, port: databasePort } = new URL(databaseUrl);
    const clients = new Set<Socket>();
    const server = createServer((client) => {
        clients.add(client);
        pipeline(client, connect(Number(databasePort || 5432), hostname), client, () =>
            clients.delete(client)
        );
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as AddressInfo;
    const url = new URL(databaseUrl);
    url.host = `127.0.0.1:${port}`;

    return {
        url: url.href,
        stop(): void {
            server.close();
            for (const client of clients) client.destroy();
        },
        async restart(): Promise<void> {
            await once(server.listen(port, '127.0.0.1'), 'listening');
        },
    };
}
