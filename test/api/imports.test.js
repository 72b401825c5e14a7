import { strToU8, zipSync, unzipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { addDays } from '../../rules/time.js';
import { createEmail, takeMail } from '../support/accounts.js';
import { addClient, createAgency, endCaseload } from '../support/agency.js';
import {
  describeOnEachStore,
  setUpServer,
} from '../support/describeOnEachStore.js';
import { buildClientRoster, createUpload } from '../support/rosters.js';
import { waitUntil } from '../support/waitUntil.js';

const postRoster = (user, path, ...lines) =>
  user.post(`/imports/${path}`, createUpload(lines.join('\n')));

const listNames = async (user, path, query) =>
  (await user.ok.get(path, query)).items.map(item => item.displayName);

describeOnEachStore('saving an import', server => {
  let agency, admin;

  beforeEach(async () => {
    agency = await createAgency(server);
    admin = agency.admin;
  });

  test('a preview writes nothing', async () => {
    const { body } = await postRoster(
      admin,
      'clients?dryRun=true',
      'Name',
      'Sam Lee',
    );
    expect(body).toMatchObject({ created: 1, updated: 0, problems: [] });
    expect(await listNames(admin, '/clients')).toEqual(['Ana Rivera']);
  });

  test('"Nombre" beside "Apellido" is the first name', async () => {
    await postRoster(admin, 'clients', 'Nombre,Apellido', 'Alberta,Albert');
    expect(await listNames(admin, '/clients')).toContain('Alberta Albert');
  });

  test('one bad row stops every row', async () => {
    const { status, body } = await postRoster(
      admin,
      'clients',
      'Name,DOB',
      'Sam Lee,1990-01-02',
      'Bea Cho,1/2/90',
    );
    expect([status, body.problems]).toMatchObject([
      400,
      [{ row: 3, column: 'DOB' }],
    ]);
    expect(await listNames(admin, '/clients')).toEqual(['Ana Rivera']);
  });

  test('the same file twice at once makes no duplicates', async () => {
    const roster = buildClientRoster(260);
    const replies = await Promise.all([
      postRoster(admin, 'clients', roster),
      postRoster(admin, 'clients', roster),
    ]);
    expect(
      replies.map(({ body }) => body.created + body.updated).sort(),
    ).toEqual([0, 260]);
  });

  test('a row adds to a record and erases nothing', async () => {
    await postRoster(
      admin,
      'clients',
      'First,Last,Medicaid ID,Alerts,Apt',
      'Ana,Rivera,,Falls easily,4B',
    );
    expect(await admin.ok.get(`/clients/${agency.client.id}`)).toEqual({
      ...agency.client,
      alerts: [...agency.client.alerts, 'Falls easily'],
      addresses: [{ ...agency.client.addresses[0], line2: '4B' }],
    });
  });

  test.each([
    ['DEATHDATE', '2024-03-05', '2024-03-05'],
    ['Discharge date,Date of death', ',2024-03-05', '2024-03-05'],
    ['Discharge date,Date of death', '2023-01-02,2024-03-05', '2023-01-02'],
    ['DEATHDATE', '', null],
  ])(
    '%s of "%s" gives the discharge date %s',
    async (headers, cells, expected) => {
      await postRoster(
        admin,
        'clients',
        `First,Last,${headers}`,
        `Ana,Rivera,${cells}`,
      );
      const client = await admin.ok.get(`/clients/${agency.client.id}`);
      expect(client.dischargedOn).toBe(expected);
    },
  );

  test('a row that completes a client takes them off the dashboard', async () => {
    const countIncomplete = async () =>
      (await admin.ok.get('/counters')).incompleteClients;
    await admin.ok.patch(`/clients/${agency.client.id}`, { medicaidId: '' });
    expect(await countIncomplete()).toBe(1);
    await postRoster(admin, 'clients', 'Name,Medicaid ID', 'Ana Rivera,1234');
    expect(await countIncomplete()).toBe(0);
  });

  test('caseload columns name staff by address or by name', async () => {
    await postRoster(
      admin,
      'clients',
      'Name,DSP,Support staff',
      `Sam Lee,${agency.dsp.email},"Okafor, Daniel"`,
    );
    expect(
      (await admin.ok.get('/caseloads', { q: 'sam' })).items,
    ).toMatchObject([
      { staffName: 'Daniel Okafor', role: 'support', endDate: null },
      { staffName: 'Maya Thompson', role: 'primary', endDate: null },
    ]);
  });

  test('imported staff are invited only when the admin says so', async () => {
    const email = createEmail();
    await postRoster(admin, 'staff', 'Name,Email', `Noor Haddad,${email}`);
    expect(await listNames(admin, '/staff', { status: 'uninvited' })).toEqual([
      'Noor Haddad',
    ]);
    await admin.ok.post('/staff/invite-all');
    expect((await takeMail(server, email)).to.name).toBe('Noor Haddad');
  });
});

describe('a running import', () => {
  const server = setUpServer({ store: 'postgres' });

  test('reports how many rows it has checked', async () => {
    const { admin, client } = await createAgency(server);
    let reply;
    // The import waits for this lock once it has checked its rows.
    const progress = await server.runtime.transact(
      client.orgId,
      async ({ store }) => {
        await store.acquireLock('caseloads');
        reply = postRoster(admin, 'clients', buildClientRoster(201));
        return waitUntil(async () => {
          const latest = await admin.ok.get('/imports/progress');
          return latest.doneCount > 1 && latest;
        });
      },
    );
    await reply;
    expect(progress).toEqual({
      step: 'checking',
      doneCount: 201,
      rowCount: 201,
    });
  });
});

describe('planning an import', () => {
  const server = setUpServer({ store: 'memory' });
  let agency, admin;

  beforeEach(async () => {
    agency = await createAgency(server);
    admin = agency.admin;
  });

  const listProblems = async (kind, ...lines) =>
    (await postRoster(admin, `${kind}?dryRun=true`, ...lines)).body.problems;
  const createProblem = (row, column, text) => ({
    row,
    column,
    message: expect.stringContaining(text),
  });

  test("a new street doesn't keep the old coordinates", async () => {
    await postRoster(
      admin,
      'clients',
      'Name,Address',
      'Ana Rivera,9 Elm Street',
    );
    const { addresses } = await admin.ok.get(`/clients/${agency.client.id}`);
    expect(addresses).toMatchObject([{ line1: '9 Elm Street', lat: null }]);
  });

  test('a namesake with another birth date is a new client', async () => {
    const { body } = await postRoster(
      admin,
      'clients',
      'Name,DOB',
      'Ana Rivera,2001-02-03',
    );
    expect(body).toMatchObject({ created: 1, updated: 0 });
  });

  test('a row that fits two clients is a problem', async () => {
    await addClient(admin, [], { displayName: 'Ana Rivera' });
    expect(await listProblems('clients', 'Name', 'Ana Rivera')).toEqual([
      createProblem(2, 'Name', 'More than one client'),
    ]);
  });

  test("another client's Medicaid ID is a problem", async () => {
    expect(
      await listProblems(
        'clients',
        'Name,Medicaid',
        `Sam Lee,${agency.client.medicaidId}`,
      ),
    ).toEqual([createProblem(2, 'Medicaid', 'belongs to Ana Rivera')]);
  });

  test('a known client with another Medicaid ID is a problem', async () => {
    expect(
      await listProblems(
        'clients',
        'Name,DOB,Medicaid',
        'Ana Rivera,4/12/1990,555',
      ),
    ).toEqual([createProblem(2, 'Medicaid', 'another Medicaid ID')]);
  });

  test('a person on two rows is a problem', async () => {
    expect(await listProblems('clients', 'Name', 'Sam Lee', 'SAM LEE')).toEqual(
      [createProblem(3, 'Name', 'row 2')],
    );
  });

  test('half a coordinate pair is a problem', async () => {
    expect(
      await listProblems('clients', 'Name,LAT,LON', 'Sam Lee,,-83'),
    ).toEqual([createProblem(2, 'LAT', 'both')]);
  });

  test('an unknown staff member is a problem', async () => {
    expect(await listProblems('clients', 'Name,DSP', 'Sam Lee,Nobody')).toEqual(
      [createProblem(2, 'DSP', 'Nobody')],
    );
  });

  test("a roster can't change someone's role", async () => {
    expect(
      await listProblems(
        'staff',
        'Name,Email,Role',
        `Maya Thompson,${agency.dsp.email},Admin`,
      ),
    ).toEqual([createProblem(2, 'Role', 'Maya Thompson')]);
  });

  test('a staff roster assigns clients', async () => {
    await postRoster(
      admin,
      'staff',
      'Name,Email,Clients',
      `Noor Haddad,${createEmail()},ana rivera`,
    );
    const { items } = await admin.ok.get('/caseloads', { limit: 1 });
    expect(items).toMatchObject([
      { staffName: 'Noor Haddad', clientName: 'Ana Rivera' },
    ]);
  });

  test('inviting with the import skips inactive staff', async () => {
    await postRoster(
      admin,
      'staff?invite=true',
      'Name,Email,Status',
      `Noor,${createEmail()},Active`,
      `Omar,${createEmail()},Terminated`,
    );
    const { items } = await admin.ok.get('/staff', { role: 'dsp' });
    expect(
      items.filter(item => !item.invitedAt).map(item => item.displayName),
    ).toEqual(['Omar']);
  });

  test('importing needs the admin role', async () => {
    await admin.ok.patch(`/staff/${agency.manager.id}`, {
      permissions: ['client-manage'],
    });
    expect(
      (await postRoster(agency.manager, 'clients', 'Name', 'Sam Lee')).status,
    ).toBe(403);
  });

  describe('an export', () => {
    beforeEach(async () => {
      await endCaseload(agency, agency.dsp, addDays(agency.today, 5));
      await addClient(admin, [agency.dsp], {
        displayName: '=SUM(A1)',
        allergies: ['Nuts, all kinds'],
        contacts: [
          { name: 'Denise Bell', phone: '+1 614 555 0152', guardian: true },
        ],
      });
    });

    test('keeps a name that starts with = as text', async () => {
      expect((await admin.ok.get('/exports/clients')).toString()).toContain(
        "\n'=SUM(A1),",
      );
    });

    test.each([
      ['clients', 'en'],
      ['clients', 'es'],
      ['staff', 'en'],
      ['staff', 'es'],
    ])(
      'of %s in %s imports again whole, and changes nothing',
      async (kind, language) => {
        const csv = await admin.ok.get(`/exports/${kind}`, null, {
          'accept-language': language,
        });
        const result = await admin.ok.post(
          `/imports/${kind}`,
          createUpload(csv),
        );
        expect(result).toMatchObject({ changes: [], caseloads: 0 });
        expect(result.columns.filter(column => !column.field)).toEqual([]);
      },
    );
  });

  describe('an uploaded file', () => {
    const preview = bytes =>
      admin.post('/imports/clients?dryRun=true', createUpload(bytes));

    async function buildWorkbook(sheetBytes) {
      const entries = unzipSync(await writeExcelFile([['Name']]).toBuffer());
      return zipSync(
        { ...entries, 'xl/worksheets/sheet1.xml': sheetBytes },
        { level: 1 },
      );
    }

    test('in Windows-1252 keeps its accents and punctuation', async () => {
      const { body } = await preview(
        Buffer.from('Name\r\n\x8aime O\x92N\xfa\xf1ez', 'latin1'),
      );
      expect(body.changes).toMatchObject([{ displayName: "Šime O'Núñez" }]);
    });

    test.each([
      ['José Núñez', 'Jos\x8e N\x9c\x96ez'],
      ['María', 'Mar\x92a'],
    ])(
      'with %s in Mac Roman is a problem that names the fix',
      async (name, bytes) => {
        const { body } = await preview(Buffer.from(`Name\r${bytes}`, 'latin1'));
        expect(body.problems[0].message).toContain('CSV UTF-8');
      },
    );

    test('that unpacks to far more than its size is refused', async () => {
      const { status, body } = await preview(
        await buildWorkbook(new Uint8Array(101 * 2 ** 20)),
      );
      expect([status, body.code]).toEqual([413, 'import_too_complex']);
    });

    test('whose far-off cell would fill the memory is refused', async () => {
      const sheet =
        '<worksheet><sheetData><row r="1000000"><c r="XFD1000000"><v>1</v></c></row></sheetData></worksheet>';
      const { status, body } = await preview(
        await buildWorkbook(strToU8(sheet)),
      );
      expect([status, body.code]).toEqual([413, 'import_too_complex']);
    });

    test('that is cut short is refused', async () => {
      const bytes = await writeExcelFile([['Name'], ['Sam Lee']]).toBuffer();
      expect((await preview(bytes.subarray(0, 900))).status).toBe(415);
    });

    test('is required', async () => {
      expect((await admin.post('/imports/clients', {})).status).toBe(400);
    });
  });
});
