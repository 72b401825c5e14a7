// A parser takes a cell's non-empty text, and returns its value or throws a
// `CellError`. Its second argument holds facts about the cell and its sheet.
import { states } from 'states-us';
import {
  contentLanguages,
  interfaceLanguages,
  languageNames,
} from '../../../../rules/languages.js';
import {
  emailSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../../../rules/schemas/common.js';
import { toSearchText } from '../../../../rules/searchText.js';
import { CellError } from './CellError.js';

const EXCEL_PRECISION_DIGITS = 15;
// Some exports write every number with a decimal point.
const ZERO_FRACTION = /^(\d+)\.0$/;
// No name has one of these symbols, or a dash or a capital Ž or Ÿ inside a word.
const GARBLED_NAME = /[†‡•‰‹›‚„ƒ˜©±\ufffd]|\p{L}[–—ŽŸ]\p{Ll}|\p{Ll}[ŽŸ]/u;
// Mac Roman's í and ú are the bytes of Windows-1252's ’ and œ.
const AMBIGUOUS_NAME = /’\p{Ll}|\p{Ll}’(?!\p{L})|œ/u;

export const toKeyword = text =>
  toSearchText(text).replace(/[^\p{L}\p{N}]/gu, '');

/** `keywordsByValue` maps each value to its spellings. */
function createKeywordParser(problemCode, keywordsByValue) {
  const values = new Map(
    [...keywordsByValue].flatMap(([value, keywords]) =>
      keywords.map(keyword => [toKeyword(keyword), value]),
    ),
  );
  return text => {
    const value = values.get(toKeyword(text));
    if (value === undefined) {
      throw new CellError(problemCode);
    }
    return value;
  };
}

function parseWithSchema(schema, input, problemCode) {
  const { success, data } = schema.safeParse(input);
  if (!success) {
    throw new CellError(problemCode);
  }
  return data;
}

export function parseName(text, { cell, hasLegacyEncoding }) {
  if (!/\p{L}/u.test(text) || /^(grand |sub)?totals?\b/i.test(text)) {
    throw new CellError('notAName');
  }
  const isAmbiguous = hasLegacyEncoding && AMBIGUOUS_NAME.test(cell);
  if (isAmbiguous || GARBLED_NAME.test(text)) {
    throw new CellError('garbledName');
  }
  return text;
}

export const parseEmail = text => parseWithSchema(emailSchema, text, 'email');

export function parseIdentifier(text, { isNumber, zeroPaddedWidth }) {
  const isRounded =
    /^\d(?:[.,]\d+)?e\+\d+$/i.test(text) ||
    (isNumber && text.length > EXCEL_PRECISION_DIGITS);
  if (isRounded) {
    throw new CellError('roundedIdentifier');
  }
  if (isNumber && text.length < zeroPaddedWidth) {
    throw new CellError('paddedIdentifier');
  }
  return text.replace(ZERO_FRACTION, '$1');
}

/** A word such as "pending" would make different clients look like one. */
export function parseMedicaidId(text, facts) {
  if (!/[1-9]/.test(text)) {
    throw new CellError('medicaidId');
  }
  return parseIdentifier(text, facts);
}

/** Restores the leading zeros that a spreadsheet drops from a number. */
export function parseZip(text) {
  const match = text
    .replace(ZERO_FRACTION, '$1')
    .match(/^(\d{3,5})(?:[-\u2010-\u2015 ]?(\d{4}))?$/);
  if (!match) {
    throw new CellError('zip');
  }
  return [match[1].padStart(5, '0'), match[2]].filter(Boolean).join('-');
}

const createDegreeParser = schema => text =>
  parseWithSchema(
    schema,
    Number(text.normalize('NFKC').replace('−', '-').replace(',', '.')),
    'coordinate',
  );

export const parseLatitude = createDegreeParser(latitudeSchema);
export const parseLongitude = createDegreeParser(longitudeSchema);

export const parseState = createKeywordParser(
  'state',
  states.map(({ name, abbreviation }) => [abbreviation, [name, abbreviation]]),
);

const createLanguageParser = codes =>
  createKeywordParser(
    'language',
    codes.map(code => [
      code,
      [
        code,
        languageNames[code],
        ...interfaceLanguages.map(locale =>
          new Intl.DisplayNames(locale, { type: 'language' }).of(code),
        ),
      ],
    ]),
  );

export const parseContentLanguage = createLanguageParser(contentLanguages);
export const parseInterfaceLanguage = createLanguageParser(interfaceLanguages);

export const parseSex = createKeywordParser('sex', [
  ['female', ['f', 'female', 'woman', 'femenino', 'mujer']],
  ['male', ['m', 'male', 'man', 'masculino', 'hombre']],
  ['unknown', ['u', 'x', 'unknown', 'other', 'nonbinary', 'otro']],
]);

export const parseRole = createKeywordParser('role', [
  [
    'dsp',
    [
      'dsp',
      'direct support',
      'direct support professional',
      'direct care',
      'caregiver',
      'aide',
      'apoyo directo',
    ],
  ],
  ['case_manager', ['case manager', 'gestor de casos', 'gestión de casos']],
  ['admin', ['admin', 'administrator', 'administrador', 'administración']],
  ['signer', ['signer', 'firmante']],
]);

export const parseActive = createKeywordParser('active', [
  [true, ['active', 'yes', 'y', 'true', '1', 'activo', 'sí']],
  [false, ['inactive', 'terminated', 'no', 'n', 'false', '0', 'inactivo']],
]);
