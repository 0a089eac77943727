import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { EXPORT_COMMAND, runExpo } from '../../dev/expo-cli';
import { DEV_DIRECTORY } from './paths';

/** Exports the browser preview, serves it on loopback and sets E2E_APP_URL. */
export async function startPreviewServer(): Promise<() => Promise<void>> {
    const outputDirectory = path.join(DEV_DIRECTORY, 'dist', randomUUID());
    const exportOptions = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
    await runExpo(DEV_DIRECTORY, [...EXPORT_COMMAND, ...exportOptions]);

    const server = Fastify({ forceCloseConnections: true });
    await server.register(fastifyStatic, { root: outputDirectory });
    process.env.E2E_APP_URL = await server.listen({ host: '127.0.0.1', port: 0 });

    return async () => {
        await server.close();
        await rm(outputDirectory, { recursive: true });
    };
}
