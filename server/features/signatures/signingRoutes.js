import { PUBLIC } from '../../../rules/permissions.js';
import {
  declineSchema,
  signingBodySchema,
  signingLanguageSchema,
} from '../../../rules/schemas/workflows.js';
import { createLinkHandler } from './linkAccess.js';
import { declineForm, downloadCopy, openLink, signForm } from './signing.js';

export const signingRoutes = [
  {
    method: 'GET',
    url: '/signing/:token',
    summary: "Read the form behind a signer's link, with the page's texts",
    permission: PUBLIC,
    query: signingLanguageSchema,
    handler: createLinkHandler(openLink),
  },
  {
    method: 'POST',
    url: '/signing/:token',
    summary: 'Sign, with `agreed` and either a PNG data URL or a typed name',
    permission: PUBLIC,
    body: signingBodySchema,
    handler: createLinkHandler(signForm),
  },
  {
    method: 'POST',
    url: '/signing/:token/decline',
    summary: 'Decline to sign, with a reason',
    permission: PUBLIC,
    body: declineSchema,
    handler: createLinkHandler(declineForm),
  },
  {
    method: 'GET',
    url: '/signing/:token/pdf',
    summary: 'Download the signed PDF, with the link that was mailed for it',
    permission: PUBLIC,
    query: signingLanguageSchema,
    handler: createLinkHandler(downloadCopy),
  },
];
