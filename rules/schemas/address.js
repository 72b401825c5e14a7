import * as z from 'zod';
import { latitudeSchema, longitudeSchema, shortTextSchema } from './common.js';

export const addressSchema = z
  .object({
    label: shortTextSchema.default(''),
    line1: shortTextSchema.default(''),
    line2: shortTextSchema.default(''),
    city: shortTextSchema.default(''),
    state: shortTextSchema.default(''),
    zip: shortTextSchema.default(''),
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lat'],
    message: 'validation.coordinatePair',
  });
