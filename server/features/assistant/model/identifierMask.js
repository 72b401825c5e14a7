// A client's identifiers also stand in notes, documents and prompts. They go to
// the model as placeholders, which are put back in its reply.
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import escapeRegExp from 'lodash/escapeRegExp.js';
import moment from 'moment';
import { describeAddress } from '../../../../rules/describeAddress.js';
import { getFormatter } from '../../../../rules/formatter.js';
import { contentLanguages } from '../../../../rules/languages.js';
import { toSearchText } from '../../../../rules/searchText.js';

export const PLACEHOLDER = /\[[A-Z_]+_\d+]/g;

const MAX_PARTICLE_LENGTH = 3;
const DATE_FORMATS = [
  'YYYY-MM-DD',
  'MM/DD/YYYY',
  'M/D/YYYY',
  'MM/DD/YY',
  'M/D/YY',
  'MM-DD-YYYY',
  'MMMM D, YYYY',
  'D MMMM YYYY',
];

const splitName = name => name.split(/[\s,]+/).filter(Boolean);

/** A `displayName` may be "Ana Rivera" or "Rivera, Ana". */
export const getFirstName = ({ firstName, displayName }) =>
  firstName || splitName(displayName.split(',').reverse().join(' '))[0];

function listLastNames(client) {
  const firstNames = splitName(getFirstName(client) ?? '');
  const otherNames = splitName(client.displayName).filter(
    name => !firstNames.includes(name),
  );
  const wholeNames = [client.lastName, otherNames.join(' ')];
  const longParts = wholeNames
    .flatMap(splitName)
    .filter(part => part.length > MAX_PARTICLE_LENGTH);
  return [...wholeNames, ...longParts];
}

/** In lower case, a last name such as Do or He is an ordinary word. */
const isOrdinaryWord = text =>
  text.length <= MAX_PARTICLE_LENGTH && /^\p{Ll}+$/u.test(text);

/** Forms and signed PDFs write a date in their own language. */
const listDateSpellings = date => [
  ...DATE_FORMATS.map(format => moment.utc(date).format(format)),
  ...contentLanguages.map(language =>
    getFormatter(language, 'UTC').toDate(date),
  ),
];

const listIdentifiers = client => ({
  ADDRESS: client.addresses.flatMap(address => [
    describeAddress(address),
    address.line1,
  ]),
  MEDICAID_ID: [client.medicaidId],
  BIRTH_DATE: client.dob ? listDateSpellings(client.dob) : [],
  LAST_NAME: listLastNames(client),
});

function createIdentifierPattern(client) {
  const groups = Object.entries(listIdentifiers(client)).flatMap(
    ([kind, values]) => {
      const spellings = values
        .filter(Boolean)
        .flatMap(value => [value, toSearchText(value)])
        .map(value => escapeRegExp(value).replaceAll(' ', '\\s+'));
      return spellings.length > 0 ? [`(?<${kind}>${spellings.join('|')})`] : [];
    },
  );
  const boundary = String.raw`[\p{Script=Latin}\p{Script=Cyrillic}\d]`;
  return new RegExp(
    `(?<!${boundary})(?:${groups.join('|') || '(?!)'})(?!${boundary})`,
    'giu',
  );
}

const mapStrings = (value, mapText) =>
  cloneDeepWith(value, each =>
    typeof each === 'string' ? mapText(each) : undefined,
  );

/** Returns `mask` and `unmask`, which take a string or any JSON value. */
export function createIdentifierMask(client) {
  const pattern = createIdentifierPattern(client);
  const placeholdersByText = new Map();
  const textsByPlaceholder = new Map();

  function toPlaceholder(text, ...matchDetails) {
    if (isOrdinaryWord(text)) {
      return text;
    }
    if (!placeholdersByText.has(text)) {
      const [kind] = Object.entries(matchDetails.at(-1)).find(
        ([, value]) => value,
      );
      const placeholder = `[${kind}_${placeholdersByText.size + 1}]`;
      placeholdersByText.set(text, placeholder);
      textsByPlaceholder.set(placeholder, text);
    }
    return placeholdersByText.get(text);
  }

  return {
    mask: value =>
      mapStrings(value, text => text.replace(pattern, toPlaceholder)),
    unmask: value =>
      mapStrings(value, text =>
        text.replace(
          PLACEHOLDER,
          placeholder => textsByPlaceholder.get(placeholder) ?? placeholder,
        ),
      ),
  };
}
