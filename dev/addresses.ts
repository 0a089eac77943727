import { networkInterfaces } from 'node:os';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** Returns the address at which clients reach a server that listens on `listenHost`. */
function getPublicHost(listenHost: string): string {
    if (!WILDCARD_HOSTS.includes(listenHost)) return listenHost;
    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find((entry) => entry?.family === 'IPv4' && !entry.internal);
    return lanInterface?.address ?? '127.0.0.1';
}

export const LISTEN_HOST: string = process.env.HOST ?? '127.0.0.1';
export const API_PORT: string = process.env.PORT ?? '3000';
export const PUBLIC_HOST: string = getPublicHost(LISTEN_HOST);
export const IS_LOOPBACK: boolean = LOOPBACK_HOSTS.includes(PUBLIC_HOST);
