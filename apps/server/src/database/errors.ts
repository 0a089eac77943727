import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_STATE = /^(08|53|57P)/;
const NETWORK_ERROR_CODE = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
/** node-postgres reports these failures without a code. */
const DRIVER_OUTAGE_MESSAGE =
    /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Returns the driver's error from Drizzle's wrapper, whose message holds the SQL parameters. */
export function unwrapQueryError(error: unknown): unknown {
    return error instanceof DrizzleQueryError ? error.cause : error;
}

function getSqlState(error: unknown): string | undefined {
    const cause = unwrapQueryError(error);
    return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
    return getSqlState(error) === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
    return getSqlState(error) === '23503';
}

export function isDeadlock(error: unknown): boolean {
    return getSqlState(error) === '40P01';
}

export function isDatabaseOutage(error: unknown): boolean {
    const cause = unwrapQueryError(error);
    if (!(cause instanceof Error)) return false;
    const code = 'code' in cause ? String(cause.code) : '';
    return (
        OUTAGE_STATE.test(code) ||
        NETWORK_ERROR_CODE.test(code) ||
        DRIVER_OUTAGE_MESSAGE.test(cause.message)
    );
}
