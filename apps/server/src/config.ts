import { z } from 'zod';
import type { Settings } from './dependencies';

export const storageEnvironmentSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    MEDIA_DIRECTORY: z.string().default('.data/media'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
});
export type StorageEnvironment = z.infer<typeof storageEnvironmentSchema>;

export const httpEnvironmentSchema = storageEnvironmentSchema.extend({
    HOST: z.string().default('127.0.0.1'),
    RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
    TRUSTED_PROXIES: z.string().optional(),
    CONTACT_EMAIL: z.email().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type HttpEnvironment = z.infer<typeof httpEnvironmentSchema>;

export const serverEnvironmentSchema = httpEnvironmentSchema.extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
});

/** Parses environment variables. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
    schema: Schema,
    variables: Record<string, string | undefined>
): z.output<Schema> {
    const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
    const result = schema.safeParse(setVariables, {
        error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
    });
    if (result.success) return result.data;
    const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}

export function getPublicUrl({ PUBLIC_URL, PORT }: StorageEnvironment): string {
    return PUBLIC_URL?.replace(/\/+$/, '') ?? `http://localhost:${PORT}`;
}

export function createSettings(environment: HttpEnvironment): Settings {
    return {
        publicUrl: getPublicUrl(environment),
        rateLimitMultiplier: environment.RATE_LIMIT_MULTIPLIER,
        trustedProxies: environment.TRUSTED_PROXIES,
        contactEmail: environment.CONTACT_EMAIL,
        logLevel: environment.LOG_LEVEL,
    };
}
