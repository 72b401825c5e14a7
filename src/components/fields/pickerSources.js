import { describeAddress } from '../../../rules/describeAddress';
import {
  useServicePages,
  useSitePages,
  useStaffPages,
} from '../../api/directoryApi';
import {
  useClientSearch,
  useOfflineFallback,
} from '../../hooks/useOfflineSearch';

// A source tells `RecordPicker` how to list and name one kind of record.

export const clientSource = {
  icon: 'account-heart-outline',
  isPerson: true,
  usePages: useClientSearch,
  getLabel: client => client.displayName,
  getDetail: client => client.programCodes.join(', '),
};

export const staffSource = {
  icon: 'account-outline',
  isPerson: true,
  usePages: useStaffPages,
  filters: { active: true, signers: false },
  getLabel: member => member.displayName,
  getDetail: (member, t) => t(`terms.roles.${member.role}`),
};

/** Includes discharged clients. */
export const anyClientSource = {
  ...clientSource,
  filters: { discharged: 'any' },
};

/** Includes deactivated staff and signers. */
export const anyStaffSource = { ...staffSource, filters: {} };

export const serviceSource = {
  icon: 'hand-heart-outline',
  usePages: params =>
    useOfflineFallback(useServicePages(params), {
      listName: 'services',
      nameField: 'name',
      q: params.q,
    }),
  filters: { active: true },
  getLabel: service => service.name,
  getDetail: service => service.code,
};

export const siteSource = {
  icon: 'office-building-marker-outline',
  usePages: params =>
    useOfflineFallback(useSitePages(params), {
      listName: 'sites',
      nameField: 'name',
      q: params.q,
    }),
  filters: { active: true },
  getLabel: site => site.name,
  getDetail: site => describeAddress(site.address),
};
