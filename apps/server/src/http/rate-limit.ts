import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies';
import { computeSha256 } from '../hash';
import { ApiError } from './errors';
import type { App } from './types';

/** At most `max` requests, times `RATE_LIMIT_MULTIPLIER`, in each window. */
export type RateLimit = { max: number; windowSeconds: number };

declare module 'fastify' {
    interface FastifyContextConfig {
        /** Counted per account, or per client address for a visitor. */
        rateLimit?: RateLimit;
    }
}

/** Counts one request against `key`, which is stored hashed. Throws `rate_limited` past `limit`. */
export async function consumeRateLimit(
    { database, settings }: Pick<Dependencies, 'database' | 'settings'>,
    key: string,
    limit: RateLimit
): Promise<void> {
    const limiter = new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        points: Math.ceil(limit.max * settings.rateLimitMultiplier),
        duration: limit.windowSeconds,
    });
    try {
        await limiter.consume(computeSha256(key));
    } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError('rate_limited', `too many requests; retry in ${retryAfterSeconds} s`, {
            retryAfterSeconds,
        });
    }
}

/** An IPv6 client controls a whole /64 network, so the network is its key. */
function getClientKey({ viewer, ip }: FastifyRequest): string {
    if (viewer) return viewer.id;
    if (!ipaddr.isValid(ip)) return ip;
    return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function registerRateLimits(app: App, dependencies: Dependencies): void {
    app.addHook('onRequest', async (request) => {
        const { config, url } = request.routeOptions;
        if (!config.rateLimit) return;
        const key = `${request.method} ${url} ${getClientKey(request)}`;
        await consumeRateLimit(dependencies, key, config.rateLimit);
    });
}
