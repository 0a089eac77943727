import { z } from 'zod';

/**
 * Checks a response and drops the fields that its schema does not name. The type provider's own
 * serializer runs the schema backwards, which zod cannot compile.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
    const compiledSchema = z.compile(schema);
    return (body: unknown): string => JSON.stringify(compiledSchema.parse(body));
}
