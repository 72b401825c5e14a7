import { parseArgs } from 'node:util';
import camelCase from 'lodash/camelCase.js';
import kebabCase from 'lodash/kebabCase.js';
import mapKeys from 'lodash/mapKeys.js';
import { newOrganizationSchema } from '../../rules/schemas/organization.js';
import { validateInput } from '../../rules/validation.js';
import { createOrganization } from '../features/organization/createOrganization.js';
import { createRuntime } from '../runtime.js';
import { readCommandSettings, StartupError } from '../settings.js';
import { createCoreParts, runEntryPoint } from '../startup.js';

function readArguments(translate) {
  const { values } = parseArgs({
    strict: false,
    options: {
      name: { type: 'string' },
      timezone: { type: 'string' },
      'admin-name': { type: 'string' },
      'admin-email': { type: 'string' },
    },
  });
  const input = mapKeys(values, (value, option) => camelCase(option));
  const { data, fields } = validateInput(
    newOrganizationSchema,
    input,
    translate,
  );
  if (fields) {
    const lines = Object.entries(fields).map(
      ([field, message]) => `--${kebabCase(field)}: ${message}`,
    );
    throw new StartupError(lines.join('\n'));
  }
  return data;
}

await runEntryPoint(async () => {
  const parts = await createCoreParts(readCommandSettings(process.env));
  const runtime = await createRuntime(parts);
  const input = readArguments(runtime.getTranslator());
  const { invitationUrl } = await createOrganization(runtime, input);
  await parts.database.close();
  console.log(`Created ${input.name}. ${input.adminName} sets a password at:`);
  console.log(invitationUrl);
});
