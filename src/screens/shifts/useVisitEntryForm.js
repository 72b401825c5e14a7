import pick from 'lodash/pick';
import { useState } from 'react';
import * as z from 'zod';
import {
  createTimeCheck,
  visitEntrySchema,
} from '../../../rules/schemas/shiftReview';
import { useDraftForm } from '../../hooks/useDraftForm';
import { getNow } from '../../hooks/useNow';
import { listMembers } from '../schedule/roster/listMembers';

// The fields are named like the request's, and a picker's holds the picked record.
const toRequestBody = values => ({
  ...values,
  staffId: values.staffId?.id,
  clientIds: values.clientIds.map(client => client.id),
  serviceCode: values.serviceCode?.code,
});

const schema = z.preprocess(
  toRequestBody,
  visitEntrySchema.superRefine(createTimeCheck({}, getNow)),
);

const blankValues = {
  staffId: null,
  clientIds: [],
  serviceCode: null,
  clockInAt: null,
  clockOutAt: null,
  reason: '',
};

const toPlannedValues = occurrence => ({
  ...blankValues,
  ...pick(occurrence, 'assignmentId', 'occurrenceStart'),
  staffId: { id: occurrence.staffId, displayName: occurrence.staffName },
  clientIds: listMembers(occurrence)
    .filter(({ state }) => state === 'present')
    .map(({ client }) => client),
  clockInAt: occurrence.start,
  clockOutAt: occurrence.end,
});

/** The form in which the office enters a visit, for `occurrence` if there is one. */
export function useVisitEntryForm(occurrence) {
  const [defaultValues] = useState(
    occurrence ? toPlannedValues(occurrence) : blankValues,
  );
  return useDraftForm({
    draftKey: `visitEntry:${occurrence?.id ?? 'unscheduled'}`,
    schema,
    defaultValues,
  });
}
