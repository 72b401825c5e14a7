/** Returns what to tell the user. The server's messages are already translated. */
export function describeError(error, t) {
  if (error.code === 'invalid') {
    return [
      t('errors.checkFields'),
      ...new Set(Object.values(error.fields)),
    ].join(' ');
  }
  return error.status
    ? error.message
    : t([`errors.${error.code}`, 'errors.unexpected']);
}
