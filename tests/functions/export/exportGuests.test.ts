import {paths} from '@foyer/domain/model';
import {strFromU8, unzipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import {
  addGuest,
  addGuests,
  addTicketedGuest,
  createHost,
  createPublishedEvent,
  endEvent,
  setUpTestBackend,
} from '../../support';

const backend = setUpTestBackend();

async function setUpEvent(overrides) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, overrides);
  async function exportGuests(fields, questionIds = []) {
    const {fileName, base64} = await host.call('exportGuests', {
      eventId: event.id,
      fields,
      questionIds,
    });
    const bytes = Buffer.from(base64, 'base64');
    return {
      fileName,
      rows: await readSheet(bytes),
      sheetXml: strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']),
    };
  }
  return {host, event, exportGuests};
}

describe('exportGuests', () => {
  it('writes the chosen columns for each guest, sorted by name', async () => {
    const {host, event, exportGuests} = await setUpEvent();
    await addGuests(host, event, [
      {name: 'Zed', category: 'Choir'},
      {name: 'émile', partySize: 2, companionNames: ['Luc']},
      {name: 'Adam'},
    ]);

    const {rows} = await exportGuests([
      'partySize',
      'name',
      'category',
      'companionNames',
    ]);

    expect(rows).toEqual([
      ['Name', 'Category', 'Party size', 'Companions'],
      ['Adam', null, 1, null],
      ['émile', null, 2, 'Luc'],
      ['Zed', 'Choir', 1, null],
    ]);
  });

  it('keeps guest text unchanged, in text cells', async () => {
    const {host, event, exportGuests} = await setUpEvent();
    await addGuest(host, event, {
      name: '=1+1',
      phone: '07700900123',
      note: 'a\u000bb <&> _x0041_ $&',
    });
    await addGuest(host, event, {
      name: '王小明',
      phone: '+447700900123',
      note: 'two\nlines 🎉',
    });

    const {rows, sheetXml} = await exportGuests(['name', 'phone', 'note']);

    expect(rows.slice(1)).toEqual([
      ['=1+1', '07700900123', 'a\u000bb <&> _x0041_ $&'],
      ['王小明', '+447700900123', 'two\nlines 🎉'],
    ]);
    expect(sheetXml).not.toContain('<f>');
    expect(sheetXml).not.toContain('\u000b');
  });

  it('writes a check-in as a date in the event’s time zone', async () => {
    const {host, event, exportGuests} = await setUpEvent({
      timeZone: 'America/New_York',
    });
    const guest = await addGuest(host, event);
    await backend.firestore
      .doc(paths.guest(event.id, guest.id))
      .update({checkedInAt: Date.parse('2027-06-13T01:05:00.500Z')});

    const {rows} = await exportGuests(['checkedInAt']);

    expect(rows[1][0].toISOString()).toMatch(/^2027-06-12T21:05/);
  });

  it('freezes and filters the header, and fits the columns to their text', async () => {
    const {host, event, exportGuests} = await setUpEvent();
    await addGuest(host, event, {
      name: 'Maria van der Berg',
      note: 'x'.repeat(200),
    });

    const {sheetXml} = await exportGuests(['name', 'note']);

    expect(sheetXml).toMatch(/<pane[^>]* ySplit="1"[^>]* state="frozen"/);
    expect(sheetXml).toContain('<autoFilter ref="A1:B2"');
    expect(sheetXml.match(/(?<=<col [^>]*width=")\d+/g)).toEqual(['22', '50']);
  });

  it('writes the table and seats', async () => {
    const {host, event, exportGuests} = await setUpEvent();
    await addTicketedGuest(host, event, {partySize: 2});

    expect((await exportGuests(['table', 'seats'])).rows[1]).toEqual([
      'Table 1',
      '1–2',
    ]);
  });

  it('has no seat columns for open seating', async () => {
    const {exportGuests} = await setUpEvent({seatingMode: 'open'});

    expect((await exportGuests(['name', 'table', 'seats'])).rows).toEqual([
      ['Name'],
    ]);
  });

  it('writes each person’s answer', async () => {
    const question = {
      id: 'diet',
      label: 'Diet',
      type: 'text',
      choices: [],
      isRequired: false,
      scope: 'person',
      isArchived: false,
    };
    const {host, event, exportGuests} = await setUpEvent({
      questions: [question],
    });
    await addGuest(host, event, {
      name: 'Ana',
      partySize: 2,
      companionNames: ['Rui'],
      answers: {diet: ['Vegan', 'No nuts']},
    });

    expect((await exportGuests([], ['diet'])).rows).toEqual([
      ['Diet'],
      ['Ana: Vegan; Rui: No nuts'],
    ]);
  });

  it('exports an ended event', async () => {
    const {host, event, exportGuests} = await setUpEvent();
    await addGuest(host, event, {name: 'Ana'});
    await endEvent(host, event);

    expect((await exportGuests(['name'])).rows).toEqual([['Name'], ['Ana']]);
  });

  it('names the file after the event, without path characters', async () => {
    const {exportGuests} = await setUpEvent({title: '../Q1/Q2: review'});

    expect((await exportGuests(['name'])).fileName).toBe(
      'Q1 Q2 review guests.xlsx',
    );
  });

  it('refuses an export without columns', async () => {
    const {exportGuests} = await setUpEvent();

    await expect(exportGuests([])).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });
});
