import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import * as z from 'zod';
import {
  idSchema,
  instantSchema,
  narrativeSchema,
} from '../../../rules/schemas/common';
import DateTimeField from '../../components/fields/DateTimeField';
import { staffSource } from '../../components/fields/pickerSources';
import RecordPicker from '../../components/fields/RecordPicker';

const instantField = {
  props: { as: DateTimeField },
  schema: instantSchema,
  toFormValue: instant => instant ?? null,
};

const staffField = {
  props: { as: RecordPicker, source: staffSource },
  schema: z.preprocess(member => member?.id, idSchema.optional()),
  toFormValue: () => null,
};

/** The request fields that a person picks, and can pick again if a refusal names them. */
export const pickedFields = {
  clockInAt: instantField,
  clockOutAt: instantField,
  occurredAt: instantField,
  discoveredAt: instantField,
  assigneeId: staffField,
};

export const getPickedValues = ({ items: [{ request, refusal }] }) =>
  mapValues(
    pickBy(pickedFields, (field, name) => refusal.fields?.[name]),
    ({ toFormValue }, name) => toFormValue(request.data[name]),
  );

/** Every other field of a refused item's form is typed text. */
export const refusalFormSchema = z
  .object(mapValues(pickedFields, 'schema'))
  .partial()
  .catchall(narrativeSchema);
