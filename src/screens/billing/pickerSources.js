import { useBillingClientPages, usePayerPages } from '../../api/billingApi';
import { clientSource } from '../../components/fields/pickerSources';
import { billingIcons } from './icons';

/** Every client, whatever the user's caseload, by name only. */
export const billingClientSource = {
  ...clientSource,
  usePages: useBillingClientPages,
  getDetail: null,
};

export const payerSource = {
  icon: billingIcons.payer,
  usePages: usePayerPages,
  getLabel: payer => payer.name,
};
