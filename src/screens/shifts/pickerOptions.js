export const toReasonCodeOptions = reasonCodes =>
  reasonCodes.map(({ code, label }) => ({ value: code, label, detail: code }));

export const toServiceOptions = services =>
  services.map(({ id, name, code }) => ({
    value: id,
    label: name,
    detail: code,
  }));
