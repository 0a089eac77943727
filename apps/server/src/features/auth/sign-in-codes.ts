import { randomInt } from 'node:crypto';
import { type CodeRequest, LIMITS, type VerifyRequest } from '@boxling/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { signInCodes } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { computeSha256 } from '../../hash';
import { ApiError } from '../../http/errors';
import { type RateLimitCounter, runWithinRateLimits } from '../../http/rate-limit';
import { createSignInMail } from './sign-in-mail';

const DAY_SECONDS = 24 * 60 * 60;

/**
 * The daily limit bounds the guesses at one address's codes. A single client cannot reach it, and
 * so cannot lock the address's owner out for the day.
 */
function listAddressCounters(email: string, clientKey: string): RateLimitCounter[] {
    return [
        { key: `daily codes ${email} ${clientKey}`, max: 10, windowSeconds: DAY_SECONDS },
        { key: `daily codes ${email}`, max: 30, windowSeconds: DAY_SECONDS },
        { key: `recent codes ${email}`, max: 5, windowSeconds: 10 * 60 },
    ];
}

function generateCode(): string {
    return String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
}

function hashCode({ email, code }: VerifyRequest): string {
    return computeSha256(`${email} ${code}`);
}

/** Mails a new code to `email`. It replaces the previous one once the mail server has taken it. */
export async function sendSignInCode(
    dependencies: Dependencies,
    { email, language }: CodeRequest,
    clientKey: string
): Promise<void> {
    const { database, mailer, clock } = dependencies;
    const code = generateCode();
    await runWithinRateLimits(dependencies, listAddressCounters(email, clientKey), () =>
        mailer.send(createSignInMail(email, code, language)).catch((cause: unknown) => {
            throw new ApiError('mail_unavailable', 'the mail server did not accept the message', {
                cause,
            });
        })
    );

    const values = {
        emailHash: computeSha256(email),
        codeHash: hashCode({ email, code }),
        attemptCount: 0,
        expiresAt: new Date(clock.now().getTime() + LIMITS.codeLifetimeMinutes * 60_000),
    };
    await database
        .insert(signInCodes)
        .values(values)
        .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/** Uses one attempt at the code of `request.email`, and deletes the code when it matches. */
export async function redeemSignInCode(
    { database, clock }: Dependencies,
    request: VerifyRequest
): Promise<void> {
    const hasAddress = eq(signInCodes.emailHash, computeSha256(request.email));
    // One conditional update counts the attempt, so concurrent requests cannot exceed the limit.
    const attempt = await database
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(
            and(
                hasAddress,
                lt(signInCodes.attemptCount, LIMITS.codeAttempts),
                gt(signInCodes.expiresAt, clock.now())
            )
        );
    if (attempt.rowCount === 0) {
        throw new ApiError('code_expired', 'the code has expired or is used up; request a new one');
    }

    const deletion = await database
        .delete(signInCodes)
        .where(and(hasAddress, eq(signInCodes.codeHash, hashCode(request))));
    if (deletion.rowCount === 0) throw new ApiError('invalid_code', 'the code does not match');
}
