const createAddresses = (line1, zip, lat, lng) => [
  { label: 'Home', line1, city: 'Columbus', state: 'OH', zip, lat, lng },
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
    addresses: createAddresses('22 Oak Avenue', '43215', 39.96712, -83.00456),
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
    addresses: createAddresses(
      '418 Summit Street',
      '43201',
      39.98934,
      -82.99921,
    ),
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
    addresses: createAddresses(
      '73 Grandview Court',
      '43212',
      39.98215,
      -83.04512,
    ),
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
    addresses: createAddresses(
      '960 Sullivant Avenue',
      '43223',
      39.95261,
      -83.02503,
    ),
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
    addresses: createAddresses('15 Beck Street', '43206', 39.95102, -82.99388),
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
    addresses: createAddresses(
      '2204 Indianola Avenue',
      '43202',
      40.00871,
      -83.00275,
    ),
    contacts: [createGuardian('Karen Brooks', 'Mother', '614-555-0196')],
    alerts: ['May walk off near traffic: stay within arm’s reach'],
    communication: 'Prefers text messages and written checklists.',
  },
};
