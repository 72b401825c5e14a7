// Turns zod issues into messages. A schema's own `message` is a translation key.

const sizeKeys = {
  too_small: { string: 'tooShort', array: 'tooFew', number: 'tooSmall' },
  too_big: { string: 'tooLong', array: 'tooMany', number: 'tooBig' },
};
const formatKeys = { email: 'email', date: 'date', datetime: 'instant' };

function getDefaultKey(issue) {
  if ([undefined, null, ''].includes(issue.input)) {
    return 'required';
  }
  return (
    sizeKeys[issue.code]?.[issue.origin] ??
    formatKeys[issue.format] ??
    'invalid'
  );
}

/**
 * Parses `input` with a zod `schema`. Returns `{ data }`, or `{ fields }` with
 * one message from `translate` for each invalid field path.
 */
export function validateInput(schema, input, translate) {
  const result = schema.safeParse(input, {
    error: issue => `validation.${getDefaultKey(issue)}`,
  });
  if (result.success) {
    return { data: result.data };
  }
  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.') || 'body'] ??= translate(issue.message, {
      limit: issue.minimum ?? issue.maximum,
      ...issue.params,
    });
  }
  return { fields };
}
