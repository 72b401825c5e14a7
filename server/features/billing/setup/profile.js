import pick from 'lodash/pick.js';
import {
  billingProfileFields,
  billingProfilePatchSchema,
  billingProfileSchema,
} from '../../../../rules/schemas/billingSetup.js';
import { extractChanges } from '../../../http/patch.js';
import { parseInput } from '../../../http/requestInput.js';

const createBlankProfile = organization => ({
  ...Object.fromEntries(billingProfileFields.map(field => [field, ''])),
  legalName: organization.name,
});

/** A stored profile is always complete. */
const presentProfile = ({ organization }, profile) => ({
  ...createBlankProfile(organization),
  ...pick(profile, billingProfileFields),
  complete: profile !== null,
});

async function saveProfile(context) {
  const { store, body, translate } = context;
  const stored = await store.billingProfiles.find({}, { forUpdate: true });
  const current = presentProfile(context, stored);
  const values = parseInput(
    billingProfileSchema,
    { ...current, ...extractChanges(current, body) },
    translate,
  );
  return stored
    ? store.billingProfiles.update(stored.id, values)
    : store.billingProfiles.insert({ ...values, id: store.orgId });
}

export const profileRoutes = [
  {
    method: 'GET',
    url: '/billing-profile',
    summary: 'Read how claims identify the organization',
    permission: 'billing-manage',
    handler: ({ store }) => store.billingProfiles.find({}),
    present: presentProfile,
  },
  {
    method: 'PATCH',
    url: '/billing-profile',
    summary: "Set the organization's NPI, tax id and billing address",
    permission: 'billing-manage',
    table: 'billingProfiles',
    body: billingProfilePatchSchema,
    audit: 'billingProfile.update',
    handler: saveProfile,
    present: presentProfile,
  },
];
