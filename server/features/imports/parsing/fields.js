// The fields that a column can fill. `headers` are its usual names, the likeliest
// first. A field with a `separator` holds a list.
import {
  parseActive,
  parseContentLanguage,
  parseEmail,
  parseIdentifier,
  parseInterfaceLanguage,
  parseLatitude,
  parseLongitude,
  parseMedicaidId,
  parseName,
  parseRole,
  parseSex,
  parseState,
  parseZip,
  toKeyword,
} from './cellParsers.js';
import { parsePastDate } from './dates.js';
import { ITEM_SEPARATOR, PHRASE_SEPARATOR } from './separators.js';

const defineField = (headers, parse = text => text) => ({
  headers: headers.split(',').map(toKeyword),
  parse,
});

const defineList = (headers, separator) => ({
  ...defineField(headers),
  separator,
});

const nameFields = {
  displayName: defineField(
    'display name, full name, name, legal name, nombre completo, nombre',
    parseName,
  ),
  firstName: defineField(
    'legal first name, first name, first, given name, fname, nombre legal, primer nombre',
    parseName,
  ),
  lastName: defineField(
    'legal last name, last name, last, surname, family name, lname, apellido legal, apellido, apellidos',
    parseName,
  ),
};

export const nameFieldNames = Object.keys(nameFields);

const personFields = {
  ...nameFields,
  dob: defineField(
    'date of birth, dob, birth date, birthday, born, fecha de nacimiento',
    parsePastDate,
  ),
};

const LANGUAGE_HEADERS =
  'language, preferred language, primary language, idioma';

const clientFields = {
  ...personFields,
  sex: defineField('sex, sex at birth, biological sex, gender, sexo', parseSex),
  medicaidId: defineField(
    'medicaid id, medicaid number, medicaid no, medicaid, mmis id, recipient id, id de medicaid',
    parseMedicaidId,
  ),
  language: defineField(LANGUAGE_HEADERS, parseContentLanguage),
  programCodes: defineList(
    'programs, program, program codes, program code, waiver, programas',
    ITEM_SEPARATOR,
  ),
  diagnosisCodes: defineList(
    'diagnosis codes, diagnosis code, icd 10, icd 10 code, icd 10 codes, dx code, códigos de diagnóstico',
    ITEM_SEPARATOR,
  ),
  line1: defineField(
    'street address, address line 1, address 1, street, street 1, line 1, address, home address, service address, dirección',
  ),
  line2: defineField(
    'address line 2, address 2, street 2, line 2, apartment or unit, apt, apartamento o unidad',
  ),
  city: defineField('city, address city, town, ciudad'),
  state: defineField('state, address state, st, estado', parseState),
  zip: defineField(
    'zip code, zip, address zip, postal code, código postal',
    parseZip,
  ),
  lat: defineField('latitude, lat, latitud', parseLatitude),
  lng: defineField('longitude, lon, lng, long, longitud', parseLongitude),
  allergies: defineList('allergies, allergy, alergias', ITEM_SEPARATOR),
  alerts: defineList('alerts, alert, precautions, alertas', PHRASE_SEPARATOR),
  communication: defineField(
    'communication, communication notes, comunicación',
  ),
  guardianName: defineField('guardian name, guardian, legal guardian, tutor'),
  guardianPhone: defineField(
    'guardian phone, guardian phone number, teléfono del tutor',
  ),
  guardianEmail: defineField('guardian email, correo del tutor', parseEmail),
  emergencyName: defineField(
    'emergency contact name, emergency contact, contacto de emergencia',
  ),
  emergencyPhone: defineField(
    'emergency contact phone, emergency phone, teléfono de emergencia',
  ),
  dischargedOn: defineField(
    'discharge date, discharged on, date of discharge, fecha de baja',
    parsePastDate,
  ),
  diedOn: defineField(
    'date of death, death date, died on, deceased date, date deceased, fecha de fallecimiento, fecha de defunción',
    parsePastDate,
  ),
  primaryStaff: defineList(
    'primary staff, assigned staff, staff email, staff, primary dsp, dsp, caregiver, caseload, personal principal',
    PHRASE_SEPARATOR,
  ),
  caseManagers: defineList(
    'case manager email, case manager, gestor de casos',
    PHRASE_SEPARATOR,
  ),
  supportStaff: defineList(
    'support staff, backup staff, personal de apoyo',
    PHRASE_SEPARATOR,
  ),
};

const staffFields = {
  ...personFields,
  email: defineField(
    'work email, email, email address, correo electrónico, correo',
    parseEmail,
  ),
  role: defineField('role, rol', parseRole),
  active: defineField('active, status, activo', parseActive),
  language: defineField(LANGUAGE_HEADERS, parseInterfaceLanguage),
  stateWorkerId: defineField(
    'state worker id, worker id, evv id, id estatal de trabajador',
    parseIdentifier,
  ),
  payrollId: defineField(
    'payroll id, employee id, employee number, employee no, id de nómina',
    parseIdentifier,
  ),
  clients: defineList(
    'clients, caseload, assigned clients, clientes',
    PHRASE_SEPARATOR,
  ),
};

/**
 * `subject` matches a word for the person, which a header may start with. A file
 * needs a column for one field of each list in `requiredFields`.
 */
export const rosterFormats = {
  clients: {
    fields: clientFields,
    requiredFields: [nameFieldNames],
    subject: /^(client|patient|member|individual|participant|consumer|person)/,
  },
  staff: {
    fields: staffFields,
    requiredFields: [nameFieldNames, ['email']],
    subject: /^(employee|staff|worker|caregiver)/,
  },
};
