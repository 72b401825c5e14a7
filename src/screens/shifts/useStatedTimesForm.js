import { useState } from 'react';
import { createStatedTimesSchema } from '../../../rules/schemas/shiftReview';
import { useDraftForm } from '../../hooks/useDraftForm';
import { getNow } from '../../hooks/useNow';

/** The form in which someone states the times of `shift`, with a reason. */
export function useStatedTimesForm(draftKey, shift, initialValues) {
  const [defaultValues] = useState({
    clockInAt: shift.effectiveStart,
    clockOutAt: shift.effectiveEnd ?? null,
    reason: '',
    reasonCode: null,
    ...initialValues,
  });
  return useDraftForm({
    draftKey,
    schema: createStatedTimesSchema(shift, getNow),
    defaultValues,
  });
}
