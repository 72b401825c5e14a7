import max from 'lodash/max';
import { useMemo } from 'react';
import { refuseFutureDate } from '../../../rules/schemas/caseNotes';
import { useToday } from '../../hooks/useNow';
import { caseNoteType } from './caseNoteType';

/**
 * Returns `caseNoteType` with schemas that refuse a future service date. The
 * `savedDate` of a draft stays valid on a device whose clock is behind.
 */
export function useCaseNoteType(savedDate) {
  const latestDate = max([useToday(), savedDate]);
  return useMemo(() => {
    const { draftSchema, submissionSchema } = caseNoteType;
    return {
      ...caseNoteType,
      draftSchema: refuseFutureDate(draftSchema, latestDate),
      submissionSchema: refuseFutureDate(submissionSchema, latestDate),
    };
  }, [latestDate]);
}
