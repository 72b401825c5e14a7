/** Says how `signer` gets the form. A member's address is only known once saved. */
export const describeDelivery = (signer, t) =>
  signer.inPerson
    ? t('workflows.inPerson')
    : signer.email || t('workflows.inApp');
