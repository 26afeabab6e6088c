import {
  EMPTY_IMPORT_TARGET,
  previewImport,
  readCsvTable,
  suggestMapping,
} from '.';

const CHEN = {
  id: 'chen',
  name: 'Chen Wei',
  email: 'chen@example.test',
  phone: '07700 900123',
  companionNames: [],
};

function previewLines(lines, target = {}) {
  const table = readCsvTable(Buffer.from(lines.join('\n')));
  return previewImport(table, suggestMapping(table), {
    ...EMPTY_IMPORT_TARGET,
    ...target,
  });
}

function listReasons(lines, target) {
  return previewLines(lines, target).skippedRows.map(row => row.reason);
}

describe('previewImport', () => {
  it.each([
    [',a@x.test,,,', 'Needs a name'],
    ['Ana,n/a,-,,', 'Needs an email or a phone number'],
    ['Ana,ana lee@x.test,,,', '“ana lee@x.test” is not a complete email'],
    ['Ana,a@x.test,ask mum,,', '“ask mum” is not a complete phone number'],
    [
      'Ana,,4.47701E+11,,',
      'A spreadsheet shortened the phone number to “4.47701E+11”. Format the column as text',
    ],
    ['Ana,a@x.test,,,0', 'Party size must be a number from 1 to 10, not “0”'],
    [
      'Ana,a@x.test,,,2 or 3',
      'Party size must be a number from 1 to 10, not “2 or 3”',
    ],
    [
      `Ana,a@x.test,,${'c'.repeat(41)},`,
      'The category is longer than 40 characters',
    ],
    [`${'n'.repeat(121)},a@x.test,,,`, 'A name is longer than 120 characters'],
    [
      'J\ufffdrg,a@x.test,,,',
      'The name has a damaged character. Retype it in your file',
    ],
    [
      '"Ana,a@x.test\nBo",b@x.test,,,',
      'Several rows have run together. Check the quotation marks',
    ],
    [
      'Berg, Ola,a@x.test,,Choir,1',
      'Has more values than there are columns. Put quotation marks around text with a comma',
    ],
  ])('flags %j', (line, expectedReason) => {
    expect(listReasons(['name,email,phone,category,party size', line])).toEqual(
      [expectedReason],
    );
  });

  it.each([
    ['Order status', 'cancelled'],
    ['Void Status', 'voided'],
  ])('flags a ticket whose "%s" is "%s"', (header, status) => {
    expect(
      listReasons([`name,email,${header}`, `Ana,a@x.test,${status}`]),
    ).toEqual([`Not coming: marked “${status}”`]);
  });

  it('reads the tickets purchased as the party size', () => {
    expect(
      previewLines(['name,email,Tickets purchased', 'Ana,a@x.test,2'])
        .readyRows,
    ).toMatchObject([{partySize: 2}]);
  });

  it('counts one person for a guest with no reply and 0 attending', () => {
    expect(
      previewLines([
        'name,email,RSVP,Number attending',
        'Ana,a@x.test,Not yet replied,0',
      ]).readyRows,
    ).toMatchObject([{partySize: 1}]);
  });

  it.each([
    'No',
    'no.',
    'N',
    'FALSE',
    'Declined',
    'Regretfully declines',
    'Sorry, can’t make it',
    'not_going',
    'Will not attend',
    'denied',
    'Cancelled',
    'Nein',
    'Não',
  ])('flags the reply %j', reply => {
    expect(listReasons(['name;email;rsvp', `Ana;a@x.test;${reply}`])).toEqual([
      `Not coming: marked “${reply}”`,
    ]);
  });

  it.each([
    '',
    'Yes',
    'Maybe',
    'No Response',
    'No reply yet',
    'Not sure',
    'Yes, can’t wait',
    'Yes, but my partner cannot come',
    'pending_approval',
  ])('keeps the reply %j', reply => {
    expect(listReasons(['name;email;rsvp', `Ana;a@x.test;${reply}`])).toEqual(
      [],
    );
  });

  it('treats emails that differ in case or spacing as one guest', () => {
    expect(
      listReasons([
        'name,email',
        'Ana Lee,Ana.Lee@example.test',
        'Ana Lee,ana.lee@example.test ',
      ]),
    ).toEqual(['Same email as row 2']);
  });

  it('matches a row without an email by name and phone', () => {
    expect(
      listReasons(
        ['name,phone', 'CHEN WEI,07700-900123', 'Mei Wei,07700 900123'],
        {guests: [CHEN]},
      ),
    ).toEqual(['Already on the guest list']);
  });

  it.each([
    ['event_full', {capacity: 6, headcount: 4, guestLimit: 300, guestCount: 2}],
    [
      'guest_limit_reached',
      {capacity: null, headcount: 299, guestLimit: 300, guestCount: 299},
    ],
  ])('flags the rows beyond %s', (limit, occupancy) => {
    const {skippedRows} = previewLines(
      ['name,email,party size', 'Ana,a@x.test,2', 'Bo,b@x.test,1'],
      {occupancy},
    );

    expect(skippedRows).toMatchObject([{rowNumber: 3, limit}]);
  });

  it('lists each unknown category once, ignoring case', () => {
    const lines = [
      'name,email,category',
      'Ana,a@x.test,FAMILY',
      'Bo,b@x.test,Choir',
      'Cy,c@x.test,choir',
    ];

    expect(
      previewLines(lines, {categories: [{name: 'Family'}]}).newCategoryNames,
    ).toEqual(['Choir']);
  });

  it.each([
    [
      'a shared email',
      ['name,email', 'Chen Wei,chen@example.test', 'Mei Lin,chen@example.test'],
    ],
    [
      'the surname of the row above',
      ['name,email', 'Chen Wei,chen@example.test', 'Mei Wei,'],
    ],
    [
      'a shared household',
      ['name,email,household', 'Mei Lin,,12', 'Chen Wei,chen@example.test,12'],
    ],
  ])('suggests a party for %s', (_description, lines) => {
    expect(previewLines(lines).skippedRows).toMatchObject([
      {suggestedLead: {name: 'Chen Wei'}},
    ]);
  });

  it('suggests no party for an unrelated row', () => {
    expect(
      previewLines([
        'name,email',
        'Chen Wei,chen@example.test',
        'Lena Fischer,',
      ]).skippedRows[0].suggestedLead,
    ).toBeUndefined();
  });

  it('offers no fix for the same person listed twice', () => {
    expect(
      previewLines(['name,email', '"Berg, Ola",o@x.test', 'Ola Berg,o@x.test'])
        .skippedRows[0].recoverableRow,
    ).toBeUndefined();
  });

  it('offers no fix for rows that an earlier import recovered', () => {
    const guests = [
      {...CHEN, companionNames: ['Mei Wei']},
      {...CHEN, id: 'lena', name: 'Lena Fischer', email: null, phone: null},
    ];

    expect(
      previewLines(
        ['name,email', 'Mei Wei,chen@example.test', 'Lena Fischer,'],
        {guests},
      ).skippedRows,
    ).toEqual([
      {rowNumber: 2, name: 'Mei Wei', reason: 'Already in Chen’s party'},
      {rowNumber: 3, name: 'Lena Fischer', reason: 'Already on the guest list'},
    ]);
  });
});
