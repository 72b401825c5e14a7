import { ANY_STAFF } from '../../../rules/permissions.js';
import { reasonBodySchema } from '../../../rules/schemas/common.js';
import {
  confirmationSchema,
  locationAdoptionSchema,
  newCorrectionSchema,
  visitEntrySchema,
} from '../../../rules/schemas/shiftReview.js';
import { adoptLocation } from './adoptLocation.js';
import { confirmShift } from './confirmation.js';
import {
  confirmCorrection,
  declineCorrection,
  requestCorrection,
} from './corrections.js';
import { enterVisit } from './enterVisit.js';

export const shiftReviewRoutes = [
  {
    method: 'POST',
    url: '/shifts/entries',
    summary: 'Enter a finished visit for a worker, as a shift for each client',
    permission: 'record-review',
    status: 201,
    body: visitEntrySchema,
    // The handler audits each shift.
    audit: false,
    handler: enterVisit,
  },
  {
    method: 'GET',
    url: '/shifts/:id/corrections',
    summary: "List a shift's corrections, oldest first",
    permission: ANY_STAFF,
    parentTable: 'shifts',
    handler: ({ record }) => ({ items: record.corrections, nextCursor: null }),
  },
  {
    method: 'POST',
    url: '/shifts/:id/corrections',
    summary: "Ask for a correction of a shift's times",
    permission: ANY_STAFF,
    parentTable: 'shifts',
    status: 201,
    body: newCorrectionSchema,
    audit: 'shift.requestCorrection',
    handler: requestCorrection,
  },
  {
    method: 'POST',
    url: '/shifts/:id/corrections/:correctionId/confirm',
    summary: 'Confirm a correction, so that its times count',
    permission: 'record-review',
    parentTable: 'shifts',
    body: confirmationSchema,
    audit: 'shift.confirmCorrection',
    handler: confirmCorrection,
  },
  {
    method: 'POST',
    url: '/shifts/:id/corrections/:correctionId/decline',
    summary: 'Decline a correction, with a reason',
    permission: 'record-review',
    parentTable: 'shifts',
    body: reasonBodySchema,
    audit: 'shift.declineCorrection',
    handler: declineCorrection,
  },
  {
    method: 'POST',
    url: '/shifts/:id/confirm',
    summary: 'Confirm a manual or flagged visit',
    permission: 'record-review',
    table: 'shifts',
    body: confirmationSchema,
    audit: 'shift.confirm',
    handler: confirmShift,
  },
  {
    method: 'POST',
    url: '/shifts/:id/adopt-location',
    summary: "Pin a client's address at a visit's clock-in",
    permission: 'record-review',
    table: 'shifts',
    body: locationAdoptionSchema,
    audit: 'shift.adoptLocation',
    handler: adoptLocation,
  },
];
