import fc from 'fast-check';
import moment from 'moment';
import writeExcelFile from 'write-excel-file/node';
import { isLikelyDuplicate } from '../../rules/clientDetails.js';
import { parseCoordinatePair } from '../../rules/coordinates.js';
import { limits } from '../../rules/limits.js';
import { parsePastDate } from '../../server/features/imports/parsing/dates.js';
import { parseRoster } from '../../server/features/imports/parsing/parseRoster.js';
import { HttpError } from '../../server/http/errors.js';

const today = '2027-01-08';

const parseClients = (content, options) =>
  parseRoster({
    bytes: Buffer.from(content),
    kind: 'clients',
    today,
    ...options,
  });

const readValues = async (...args) =>
  (await parseClients(...args)).rows.map(row => row.values);

const readProblems = async content =>
  (await parseClients(content)).rows.flatMap(row =>
    row.problems.map(problem => `${row.number} ${problem.code}`),
  );

describe('a CSV roster', () => {
  const clean =
    'First Name,Last Name,DOB,Medicaid ID,ZIP\nJosé,Núñez,1979-06-05,001234,02118\nGrace,Null,1967-11-17,77,43206\n';
  const expected = [
    {
      firstName: 'José',
      lastName: 'Núñez',
      dob: '1979-06-05',
      medicaidId: '001234',
      zip: '02118',
    },
    {
      firstName: 'Grace',
      lastName: 'Null',
      dob: '1967-11-17',
      medicaidId: '77',
      zip: '43206',
    },
  ];
  const replaceHeader = header => clean.replace(/.*/, header);

  test.each(
    Object.entries({
      'no changes': clean,
      semicolons: clean.replaceAll(',', ';'),
      tabs: clean.replaceAll(',', '\t'),
      'a BOM': `\ufeff${clean}`,
      'UTF-16': Buffer.from(`\ufeff${clean}`, 'utf16le'),
      'Windows-1252': Buffer.from(clean, 'latin1'),
      'mixed line ends': clean.replace('\n', '\r\n'),
      'decomposed accents': clean.normalize('NFD'),
      'a title above semicolons': `Clients, January\n\n${clean.replaceAll(',', ';')}`,
      'empty rows': clean.replaceAll('\n', '\n\n,,,,\n'),
      'a repeated header': clean.replace(/(.*\n)(.*\n)/, '$1$2$1'),
      'short headers in capitals': replaceHeader(
        'FIRST,LAST,BIRTHDATE,MEDICAID #,ZIP',
      ),
      'prefixed headers': replaceHeader(
        'client_first_name,Patient Last Name,DOB (mm/dd/yyyy),medicaidId,zip_code',
      ),
      'US dates': clean
        .replace('1979-06-05', '6/5/1979')
        .replace('1967-11-17', '11/17/1967 12:00:00 AM'),
      'whole numbers with a point': clean.replace('77,43206', '77.0,43206.0'),
      'a ZIP code that lost its zero': clean.replace('02118', '2118'),
    }),
  )('with %s gives the same values', async (name, content) => {
    expect(await readValues(content)).toEqual(expected);
  });

  test.each([
    ['DOB', '6/5/79', 'date'],
    ['DOB', '29011', 'date'],
    ['DOB', '05.06.1979', 'date'],
    ['DOB', '2/30/1990', 'date'],
    ['DOB', '1990-04-12T23:00:00-05:00', 'date'],
    ['DOB', '2079-06-05', 'futureDate'],
    ['Medicaid ID', '1.05E+11', 'roundedIdentifier'],
    ['Medicaid ID', 'pending', 'medicaidId'],
    ['LAT', '91', 'coordinate'],
    ['LON', '(83.1)', 'coordinate'],
    ['State', 'Ontario', 'state'],
    ['City', 'Columbus,OH', 'extraCells'],
  ])('names %s "%s" as a problem', async (header, value, code) => {
    expect(await readProblems(`Name,${header}\n\nSam Lee,${value}`)).toEqual([
      `3 ${code}`,
    ]);
  });

  test('one day-first date makes its ambiguous neighbours problems', async () => {
    expect(
      await readProblems(
        'Name,DOB\nAna,03/04/1990\nBea,25/04/1990\nCy,1990-04-03',
      ),
    ).toEqual(['2 dayFirstDate', '3 dayFirstDate']);
  });

  test.each([
    'JosŽ',
    'PŽrez',
    'Pe–a',
    'L—pez',
    'Hern‡ndez',
    'JosÃ©',
    'Jos\ufffd',
  ])('names the garbled name %s as a problem', async name => {
    expect(await readProblems(`Name\n${name}`)).toEqual(['2 garbledName']);
  });

  test.each(['Žana KOVAŽ', 'Ann Smith–Jones', 'Linh Nguyễn', 'Lebœuf', '王伟'])(
    'accepts the name %s',
    async displayName => {
      expect(await readValues(`Name\n${displayName}`)).toEqual([
        { displayName },
      ]);
    },
  );

  test("a totals row doesn't become a client", async () => {
    expect(await readProblems('Name,City\nAna,Columbus\nTotal,1')).toEqual([
      '3 notAName',
    ]);
  });

  test('with no name column has one problem', async () => {
    expect(await readProblems('Who,City\nAna,Columbus\nBea,Dayton')).toEqual([
      '1 missingColumn',
    ]);
  });

  test('follows the matching that the user chose', async () => {
    expect(
      await readValues('Who,City\nAna,Columbus', {
        columns: ['displayName', ''],
      }),
    ).toEqual([{ displayName: 'Ana' }]);
  });

  test.each([
    [
      'an unclosed quote',
      'Name,City\n"Ana,Columbus\nBea,Dayton',
      'import_quotes',
    ],
    ['only a header', 'Name,City\n', 'import_empty'],
    [
      'too many rows',
      `Name\n${'Ana\n'.repeat(limits.importRows + 1)}`,
      'import_too_long',
    ],
  ])('with %s is refused', async (name, content, code) => {
    await expect(parseClients(content)).rejects.toMatchObject({ code });
  });

  test('of any bytes is either read or refused with a 4xx', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ min: 9 }), bytes =>
        parseClients([...Buffer.from('Name,DOB,ZIP\n'), ...bytes]).then(
          roster => roster.rows.length > 0,
          error => error instanceof HttpError && error.status < 500,
        ),
      ),
    ));
});

describe('an XLSX roster', () => {
  const buildWorkbook = rows => writeExcelFile(rows).toBuffer();

  test('gives date cells and number cells as they are shown', async () => {
    const dateCell = { value: new Date('1948-06-24'), format: 'mm/dd/yyyy' };
    const bytes = await buildWorkbook([
      ['Name', 'DOB', 'ZIP', 'Medicaid ID'],
      ['Ana', dateCell, 2118, 104829173600],
    ]);
    expect(await readValues(bytes)).toEqual([
      {
        displayName: 'Ana',
        dob: '1948-06-24',
        zip: '02118',
        medicaidId: '104829173600',
      },
    ]);
  });

  test('names an ID whose zeros are only a display format', async () => {
    const bytes = await buildWorkbook([
      ['Name', 'Medicaid ID'],
      ['Ana', { value: 1234, format: '000000' }],
    ]);
    expect(await readProblems(bytes)).toEqual(['2 paddedIdentifier']);
  });

  test('is found behind a sheet of notes', async () => {
    const bytes = await buildWorkbook([
      { sheet: 'Notes', data: [['Exported in January'], ['By Ruth']] },
      { sheet: 'People', data: [['Name'], ['Ana']] },
    ]);
    expect(await readValues(bytes)).toEqual([{ displayName: 'Ana' }]);
  });
});

test('a date reads the same in every accepted format', () => {
  const pastDates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date(today),
    noInvalidDate: true,
  });
  const formats = fc.constantFrom(
    'YYYY-MM-DD',
    'YYYYMMDD',
    'M/D/YYYY',
    'MM/DD/YYYY',
    'MM-DD-YYYY',
    'DD MMM YYYY',
    'MMMM D, YYYY',
  );
  fc.assert(
    fc.property(pastDates, formats, (date, format) => {
      expect(parsePastDate(moment.utc(date).format(format), { today })).toBe(
        date.toISOString().slice(0, 10),
      );
    }),
  );
});

describe('a coordinate pair', () => {
  test.each([
    '39.9671, -83.0045',
    '(39.9671,−83.0045)',
    '39.9671 -83.0045',
    '39.9671° N, 83.0045° W',
  ])('is read from "%s"', text => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 39.9671, lng: -83.0045 });
  });

  test.each(['39.9671', '39,9671', '39,9671 -83,0045', '22 Oak Avenue'])(
    'is not read from "%s"',
    text => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );
});

test.each([
  ['the same Medicaid ID', { displayName: 'Pepe', medicaidId: 'ab 123' }, true],
  ['the same name in another spelling', { displayName: 'NUNEZ, JOSE' }, true],
  [
    'the same surname and birth date',
    { displayName: 'Pepe Núñez', dob: '1979-06-05' },
    true,
  ],
  [
    'the same name and another birth date',
    { displayName: 'José Núñez', dob: '2001-01-01' },
    false,
  ],
  [
    'only the same birth date',
    { displayName: 'Sam Lee', dob: '1979-06-05' },
    false,
  ],
])(
  'a client with %s (%j) is a likely duplicate: %s',
  (name, other, expected) => {
    const client = {
      displayName: 'José Núñez',
      dob: '1979-06-05',
      medicaidId: 'AB-123',
    };
    expect(isLikelyDuplicate(client, other)).toBe(expected);
  },
);
