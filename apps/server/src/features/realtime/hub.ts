import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { createAdapterPool } from './adapter-pool';
import { createPublisher, type Publisher } from './publisher';
import { findAccountRooms, handleRoomEvents, type SocketServer } from './rooms';

/** A client sends only a token and ids. A larger message closes its connection. */
const MAX_MESSAGE_BYTES = 4096;

declare module 'fastify' {
    interface FastifyInstance {
        realtime: Publisher;
    }
}

/** Serves Socket.IO on the app's port, and adds `app.realtime`. */
export function registerRealtime(app: App, dependencies: Dependencies): void {
    const logError = (error: unknown): void => app.log.error({ err: error }, 'live event failed');
    const adapterPool = createAdapterPool(dependencies.database, logError);
    const io: SocketServer = new Server(app.server, {
        serveClient: false,
        maxHttpBufferSize: MAX_MESSAGE_BYTES,
    });
    app.decorate('realtime', createPublisher(io, dependencies.database, logError));

    io.use(async (socket, next) => {
        try {
            const { token } = socket.handshake.auth;
            socket.data.accountRooms = await findAccountRooms(dependencies, token);
            next();
        } catch (error) {
            logError(error);
            // A client retries after a closed transport, but not after a refused handshake.
            socket.conn.close();
        }
    });
    io.on('connection', (socket) => {
        socket.join(socket.data.accountRooms);
        handleRoomEvents(socket);
    });

    app.addHook('onListen', async () => {
        io.adapter(createAdapter(adapterPool, { errorHandler: logError }));
    });
    // Open sockets would keep the HTTP server from closing.
    app.addHook('preClose', async () => {
        io.engine.close();
    });
    app.addHook('onClose', async () => {
        await app.realtime.flushEvents();
        await io.close();
        // Not awaited: the adapter never releases a listener that was still connecting.
        adapterPool.end().catch(logError);
    });
}
