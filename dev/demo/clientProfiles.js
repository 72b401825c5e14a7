// Every demo client lives within 250 m of this point, so that the dev panel's
// one simulated location is at the home of each.
export const NEIGHBORHOOD_CENTER = { lat: 39.9667, lng: -83.0045 };

const moveCoordinate = (degrees, steps) =>
  Number((degrees + steps / 10000).toFixed(4));

const createAddresses = (line1, zip, northSteps, eastSteps) => [
  {
    label: 'Home',
    line1,
    city: 'Columbus',
    state: 'OH',
    zip,
    lat: moveCoordinate(NEIGHBORHOOD_CENTER.lat, northSteps),
    lng: moveCoordinate(NEIGHBORHOOD_CENTER.lng, eastSteps),
  },
];

const createGuardian = (name, relationship, phone, language = 'en') => ({
  name,
  relationship,
  phone,
  email: `${name.split(' ')[0].toLowerCase()}@maple.example`,
  language,
  guardian: true,
  emergency: true,
});

export const clientProfiles = {
  ana: {
    firstName: 'Ana',
    lastName: 'Rivera',
    sex: 'female',
    dob: '1994-04-12',
    language: 'es',
    diagnosisCodes: ['F71', 'G40.909'],
    addresses: createAddresses('22 Oak Avenue', '43215', 4, 0),
    contacts: [createGuardian('Carmen Rivera', 'Mother', '614-555-0141', 'es')],
    allergies: ['Penicillin'],
    alerts: ['Seizures: call 911 if one lasts over 5 minutes'],
    communication:
      'Short sentences in Spanish or English. Give her time to answer.',
  },
  marcus: {
    firstName: 'Marcus',
    lastName: 'Bell',
    sex: 'male',
    dob: '1988-09-30',
    diagnosisCodes: ['F84.0'],
    addresses: createAddresses('418 Summit Street', '43201', -6, 9),
    contacts: [createGuardian('Denise Bell', 'Sister', '614-555-0152')],
    allergies: ['Peanuts'],
    alerts: ['Loud places are distressing: bring his headphones'],
    communication:
      'Uses a picture board on his tablet. Offer two choices at a time.',
  },
  linh: {
    firstName: 'Linh',
    lastName: 'Nguyễn',
    sex: 'female',
    dob: '2001-01-23',
    language: 'vi',
    diagnosisCodes: ['G80.1'],
    addresses: createAddresses('73 Grandview Court', '43212', 11, -7),
    contacts: [createGuardian('Minh Nguyễn', 'Father', '614-555-0163', 'vi')],
    alerts: [
      'Choking risk: soft foods, cut small',
      'Use the gait belt for transfers',
    ],
    communication:
      'Speaks slowly. Ask her to repeat; never finish her sentences.',
  },
  jose: {
    firstName: 'José',
    lastName: 'Núñez',
    sex: 'male',
    dob: '1979-06-05',
    language: 'es',
    diagnosisCodes: ['Q90.9', 'E11.9'],
    addresses: createAddresses('960 Sullivant Avenue', '43223', -9, -12),
    contacts: [createGuardian('Elena Núñez', 'Sister', '614-555-0174', 'es')],
    alerts: ['Diabetes: remind him to check his sugar before meals'],
    communication: 'Prefers Spanish. Wears a hearing aid in his left ear.',
  },
  grace: {
    firstName: 'Grace',
    lastName: "O'Malley",
    sex: 'female',
    dob: '1967-11-17',
    diagnosisCodes: ['F70'],
    addresses: createAddresses('15 Beck Street', '43206', 14, 10),
    contacts: [createGuardian("Sean O'Malley", 'Nephew', '614-555-0185')],
    allergies: ['Latex', 'Sulfa drugs'],
    communication: 'Chatty, and reads large print.',
  },
  tyler: {
    firstName: 'Tyler',
    lastName: 'Brooks',
    sex: 'male',
    dob: '2003-03-08',
    diagnosisCodes: ['F84.0', 'F41.1'],
    addresses: createAddresses('2204 Indianola Avenue', '43202', 2, 18),
    contacts: [createGuardian('Karen Brooks', 'Mother', '614-555-0196')],
    alerts: ['May walk off near traffic: stay within arm’s reach'],
    communication: 'Prefers text messages and written checklists.',
  },
};
