import * as z from 'zod';
import { contentLanguages, interfaceLanguages } from '../languages.js';
import { limits } from '../limits.js';
import { countDays } from '../time.js';

const isPlausibleYear = value => value >= '1900' && value < '2200';

export const idSchema = z.guid().toLowerCase();

export const dateSchema = z.iso
  .date()
  .refine(isPlausibleYear, 'validation.date');

/** Accepts any offset and yields UTC, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isPlausibleYear, 'validation.instant')
  .transform(value => new Date(value).toISOString());

export const shortTextSchema = z.string().trim().max(limits.nameLength);
export const nameSchema = shortTextSchema.min(1);
export const remarkSchema = z.string().trim().max(limits.reasonLength);
export const reasonSchema = remarkSchema.min(1);
export const narrativeSchema = z.string().max(limits.narrativeLength);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

export const createDigitsSchema = digitCount =>
  z
    .string()
    .trim()
    .refine(text => text.length === digitCount && /^\d+$/.test(text), {
      message: 'validation.digits',
      params: { limit: digitCount },
    });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const interfaceLanguageSchema = z.enum(interfaceLanguages);
export const contentLanguageSchema = z.enum(contentLanguages);

export const reasonBodySchema = z.object({ reason: reasonSchema });

export const idListBodySchema = z.object({
  ids: z.array(idSchema).min(1).max(limits.maxPageSize),
});

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(limits.maxPageSize)
    .default(limits.defaultPageSize),
  q: shortTextSchema.optional(),
});

/** Requires `schema`'s two inclusive dates to span from 1 to `maxDays` days. */
export const refinePeriod = (schema, startField, endField, maxDays) =>
  schema
    .refine(values => values[startField] <= values[endField], {
      path: [endField],
      message: 'validation.endBeforeStart',
    })
    .refine(
      values => countDays(values[startField], values[endField]) < maxDays,
      {
        path: [endField],
        message: 'validation.rangeTooLong',
        params: { limit: maxDays },
      },
    );

/** Builds a query schema with inclusive `from` and `to` dates, plus `shape`. */
export const createDateRangeSchema = (shape = {}) =>
  refinePeriod(
    z.object({ from: dateSchema, to: dateSchema, ...shape }),
    'from',
    'to',
    limits.scheduleRangeDays,
  );

/**
 * Builds a PATCH body from `shape`, whose fields must have no defaults. `base`
 * holds the values that the editor started from, to detect a conflict.
 */
export const createPatchSchema = shape =>
  z.object({ ...shape, base: z.record(z.string(), z.unknown()) }).partial();
