import type { Database } from './database/client';
import type { Mailer } from './features/auth/mailer';
import type { MediaStorage } from './features/media/storage';

export type Clock = { now(): Date };

export const systemClock: Clock = { now: (): Date => new Date() };

export type Settings = {
    /** Base of media URLs, without a trailing slash. */
    publicUrl: string;
    rateLimitMultiplier: number;
    /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
    trustedProxies?: string;
    /** The operator's address, shown with the community guidelines. */
    contactEmail?: string;
    logLevel: string;
};

export type Dependencies = {
    database: Database;
    mailer: Mailer;
    mediaStorage: MediaStorage;
    clock: Clock;
    settings: Settings;
    /** Destination of log lines; standard output by default. */
    logStream?: { write(line: string): void };
};

/** The dependencies of code that also runs outside the HTTP server. */
export type StorageDependencies = Pick<Dependencies, 'database' | 'mediaStorage' | 'clock'>;
