import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  assignmentPatchSchema,
  assignmentQuerySchema,
  changeTargetSchema,
  newAssignmentSchema,
  occurrenceQuerySchema,
} from '../../../rules/schemas/schedule.js';
import {
  cancelAssignment,
  listAssignments,
  presentAssignment,
  readOccurrence,
  saveProposal,
} from './assignments.js';
import { checkProposal } from './checkProposal.js';
import { proposeAssignment, proposeChange } from './proposals.js';

const managed = { permission: 'schedule-manage', table: 'assignments' };

export const assignmentRoutes = [
  {
    method: 'GET',
    url: '/assignments',
    summary: 'List assignments and activities, each with its latest plan',
    permission: ANY_STAFF,
    query: assignmentQuerySchema,
    handler: listAssignments,
  },
  {
    ...managed,
    method: 'POST',
    url: '/assignments',
    summary: 'Schedule an assignment or an activity',
    status: 201,
    body: newAssignmentSchema,
    audit: 'assignment.create',
    handler: async context =>
      saveProposal(context, await proposeAssignment(context)),
    present: presentAssignment,
  },
  {
    ...managed,
    method: 'POST',
    url: '/assignments/check',
    summary: 'List the warnings and caseload gaps of a new assignment',
    body: newAssignmentSchema,
    audit: false,
    receipt: false,
    handler: async context =>
      checkProposal(context, await proposeAssignment(context)),
  },
  {
    method: 'GET',
    url: '/assignments/:id',
    summary: "Read an assignment's latest plan",
    permission: ANY_STAFF,
    table: 'assignments',
    present: presentAssignment,
  },
  {
    ...managed,
    method: 'GET',
    url: '/assignments/:id/occurrence',
    summary: 'Read one occurrence of an assignment',
    query: occurrenceQuerySchema,
    handler: readOccurrence,
  },
  {
    ...managed,
    method: 'PATCH',
    url: '/assignments/:id',
    summary: 'Change or hand over this occurrence, the following ones, or all',
    body: assignmentPatchSchema,
    audit: 'assignment.update',
    handler: async context =>
      saveProposal(context, await proposeChange(context)),
    present: presentAssignment,
  },
  {
    ...managed,
    method: 'POST',
    url: '/assignments/:id/check',
    summary: 'List the warnings and caseload gaps of a change',
    body: assignmentPatchSchema,
    audit: false,
    receipt: false,
    handler: async context =>
      checkProposal(context, await proposeChange(context)),
  },
  {
    ...managed,
    method: 'DELETE',
    url: '/assignments/:id',
    summary: 'Cancel this occurrence, the following ones, or all',
    query: changeTargetSchema,
    audit: 'assignment.cancel',
    handler: cancelAssignment,
    present: presentAssignment,
  },
];
