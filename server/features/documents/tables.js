import { hasPermission } from '../../../rules/permissions.js';
import {
  defineTable,
  encrypted,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { createCaseloadFilter, getEmptyScope } from '../../store/scopes.js';

export const documentsTable = defineTable({
  name: 'documents',
  columns: {
    clientId: required('uuid'),
    /** `upload`, or `generated` for a PDF that the server made. */
    source: required('text'),
    fileName: encrypted(required('text')),
    mimeType: required('text'),
    sizeBytes: required('integer'),
    storagePath: required('text'),
    /** For an image: an upright copy as a PDF, for the viewer and for OCR. */
    renditionPath: optional('text'),
    pages: optional('integer'),
    /** The count of pages that wait for OCR. */
    pendingPageCount: optional('integer', 0),
    textStatus: optional('text', 'reading'),
    /**
     * With `unreadable`: `locked`, `damaged` or `too_complex`. With `ready`:
     * `partial`, `no_text` or null.
     */
    textProblem: optional('text'),
    documentDate: required('date'),
    uploadedBy: optional('uuid'),
    uploadedAt: required('timestamp'),
    restricted: optional('boolean', false),
    replaced: optional('boolean', false),
    voidedAt: optional('timestamp'),
    voidedBy: optional('uuid'),
    voidReason: encrypted(optional('text')),
  },
  joins: {
    clientName: joinedClientName,
    uploaderName: joinStaffName('uploadedBy'),
  },
  // A voided document may be another client's, so only managers still see it.
  scope: actor => [
    {
      ...createCaseloadFilter(actor),
      ...(!hasPermission(actor, 'document-manage') && {
        restricted: false,
        voidedAt: null,
      }),
    },
  ],
});

/** Read it through `orgStore`, after loading the document through `store`. */
export const documentPagesTable = defineTable({
  name: 'documentPages',
  columns: {
    documentId: required('uuid'),
    page: required('integer'),
    /** `pending` until OCR has run, then `read`, `empty` or `failed`. */
    status: required('text'),
    /** The clockwise degrees by which OCR turned the page to read it. */
    rotation: optional('integer', 0),
    text: encrypted(optional('text', '')),
  },
  uniqueKeys: [{ name: 'document_pages_page', fields: ['documentId', 'page'] }],
  scope: getEmptyScope,
});

/** A row's `id` is that of a file which is being written, and isn't in a record yet. */
export const pendingFilesTable = defineTable({
  name: 'pendingFiles',
  columns: {},
  scope: getEmptyScope,
});
