import { createMutationHook, createQueryHook } from './createHooks';

export const useScheduleQuery = createQueryHook('schedule', params => ({
  url: '/schedule',
  params,
}));

export const useLateVisitsQuery = createQueryHook('lateVisits', () => ({
  url: '/schedule/late',
}));

export const useUncoveredVisitsQuery = createQueryHook(
  'uncoveredVisits',
  () => ({ url: '/schedule/uncovered' }),
);

export const useOccurrenceQuery = createQueryHook(
  'occurrence',
  ({ assignmentId, occurrenceStart }) => ({
    url: `/assignments/${assignmentId}/occurrence`,
    params: { occurrenceStart },
  }),
);

export const usePictureScheduleQuery = createQueryHook(
  'pictureSchedule',
  ({ clientId, date }) => ({
    url: `/clients/${clientId}/picture-schedule`,
    params: { date },
  }),
  { isSaved: true },
);

export const useAttendanceQuery = createQueryHook('attendance', params => ({
  url: '/attendance',
  params,
}));

export const useAttendanceVisitsQuery = createQueryHook(
  'attendanceVisits',
  params => ({ url: '/attendance/visits', params }),
);

/** Without `assignmentId` the assignment is a new one. */
const getAssignmentUrl = assignmentId =>
  assignmentId ? `/assignments/${assignmentId}` : '/assignments';

export const useCheckAssignment = createMutationHook(
  'checkAssignment',
  ({ assignmentId, ...data }) => ({
    method: 'POST',
    url: `${getAssignmentUrl(assignmentId)}/check`,
    data,
  }),
  { isReadOnly: true },
);

export const useWriteAssignment = createMutationHook(
  'writeAssignment',
  ({ assignmentId, ...data }) => ({
    method: assignmentId ? 'PATCH' : 'POST',
    url: getAssignmentUrl(assignmentId),
    data,
  }),
);

export const useCancelAssignment = createMutationHook(
  'cancelAssignment',
  ({ assignmentId, ...params }) => ({
    method: 'DELETE',
    url: getAssignmentUrl(assignmentId),
    params,
  }),
);
