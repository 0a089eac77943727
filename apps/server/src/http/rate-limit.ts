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

type RateLimitDependencies = Pick<Dependencies, 'database' | 'settings'>;

/** The counter of `key`, which is stored hashed. */
export type RateLimitCounter = RateLimit & { key: string };

function createLimiter(
    { database, settings }: RateLimitDependencies,
    limit: RateLimit
): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        points: Math.ceil(limit.max * settings.rateLimitMultiplier),
        duration: limit.windowSeconds,
    });
}

/** Counts one request. Throws `rate_limited` past the limit. */
async function consumeRateLimit(
    dependencies: RateLimitDependencies,
    counter: RateLimitCounter
): Promise<void> {
    try {
        await createLimiter(dependencies, counter).consume(computeSha256(counter.key));
    } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError('rate_limited', `too many requests; retry in ${retryAfterSeconds} s`, {
            retryAfterSeconds,
        });
    }
}

/** Runs `action` unless a counter is past its limit. A refused or failed action is not counted. */
export async function runWithinRateLimits(
    dependencies: RateLimitDependencies,
    counters: RateLimitCounter[],
    action: () => Promise<void>
): Promise<void> {
    const consumedCounters: RateLimitCounter[] = [];
    try {
        for (const counter of counters) {
            await consumeRateLimit(dependencies, counter);
            consumedCounters.push(counter);
        }
        await action();
    } catch (error) {
        for (const counter of consumedCounters) {
            await createLimiter(dependencies, counter).reward(computeSha256(counter.key));
        }
        throw error;
    }
}

/** An IPv6 client controls a whole /64 network, so the network is its key. */
export function getClientKey({ viewer, ip }: FastifyRequest): string {
    if (viewer) return viewer.id;
    if (!ipaddr.isValid(ip)) return ip;
    return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function registerRateLimits(app: App, dependencies: Dependencies): void {
    app.addHook('onRequest', async (request) => {
        const { config, url } = request.routeOptions;
        if (!config.rateLimit) return;
        const key = `${request.method} ${url} ${getClientKey(request)}`;
        await consumeRateLimit(dependencies, { ...config.rateLimit, key });
    });
}
