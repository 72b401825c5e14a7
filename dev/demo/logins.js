import mapValues from 'lodash/mapValues.js';

const DEMO_PASSWORD = 'maple-demo-2027';

const members = {
  dsp: ['Maya', 'Thompson', 'dsp'],
  manager: ['Daniel', 'Okafor', 'case_manager'],
  admin: ['Ruth', 'Alvarez', 'admin'],
  spanishDsp: ['Luis', 'Hernández', 'dsp', 'es'],
  eveningDsp: ['Priya', 'Nair', 'dsp'],
  secondManager: ['Hannah', 'Lindqvist', 'case_manager'],
  signer: ['Carmen', 'Rivera', 'signer', 'es'],
};

export const demoLogins = mapValues(
  members,
  ([firstName, lastName, role, language = 'en']) => ({
    displayName: `${firstName} ${lastName}`,
    firstName,
    lastName,
    email: `${firstName.toLowerCase()}@maple.example`,
    password: DEMO_PASSWORD,
    role,
    language,
  }),
);
