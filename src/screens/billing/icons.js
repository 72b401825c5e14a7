export const billingIcons = {
  cycle: 'receipt-text-outline',
  adjustment: 'plus-minus-variant',
  authorization: 'file-certificate-outline',
  payer: 'bank-outline',
  profile: 'card-account-details-outline',
};
