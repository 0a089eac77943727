import {
    catalogueNameSchema,
    createItemNameKey,
    rarityTextSchema,
    releaseYearSchema,
} from '@boxling/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { LocalImage } from '@/services/types';

/** The URL of a stored image, or a picked file that is uploaded when the form is saved. */
export type DraftImage = string | LocalImage;

export function getDraftUri(image: DraftImage): string {
    return typeof image === 'string' ? image : image.uri;
}

export type FormControl<Schema extends z.ZodObject> = Control<
    z.input<Schema>,
    unknown,
    z.output<Schema>
>;

const draftImageSchema = z.custom<DraftImage>();
const optionalTextSchema = z.string().transform((text) => text.trim() || null);
const oddsSchema = optionalTextSchema.pipe(rarityTextSchema.nullable());

export const brandFormSchema = z.object({
    name: catalogueNameSchema,
    sortName: optionalTextSchema.pipe(catalogueNameSchema.nullable()),
    logo: draftImageSchema.nullable(),
});

export const seriesFormSchema = z.object({
    brandId: z.string(),
    name: catalogueNameSchema,
    // Chinese and Japanese keyboards can type full-width digits.
    releaseYear: optionalTextSchema
        .transform((text) => (text === null ? null : Number(text.normalize('NFKC'))))
        .pipe(releaseYearSchema.nullable()),
    cover: draftImageSchema.nullable(),
});

export const itemFormSchema = z.object({
    seriesId: z.string(),
    name: catalogueNameSchema,
    isSecret: z.boolean(),
    rarityText: oddsSchema,
    images: z.array(draftImageSchema),
});

export const newItemsFormSchema = z.object({
    items: z.array(
        z.object({ name: catalogueNameSchema, isSecret: z.boolean(), image: draftImageSchema })
    ),
    regularOdds: oddsSchema,
    secretOdds: oddsSchema,
});

/** Returns the indexes of the `names` that repeat an earlier one or one of `existingNames`. */
export function findRepeatedNames(names: string[], existingNames: string[]): number[] {
    const existingKeys = new Set(existingNames.map(createItemNameKey));
    const keys = names.map(createItemNameKey);
    return keys.flatMap((key, index) =>
        existingKeys.has(key) || keys.indexOf(key) < index ? index : []
    );
}
