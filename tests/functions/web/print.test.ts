import {once} from 'node:events';
import PDFParser from 'pdf2json';
import {
  addGuest,
  addGuests,
  createHost,
  createPublishedEvent,
  endEvent,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {createSeatedWedding} from '../../support/weddingFixtures';

const backend = setUpTestBackend({deliversNotifications: false});

async function print(host, event, sections) {
  const result = await host.call('printSeating', {eventId: event.id, sections});
  const parser = new PDFParser();
  const parsing = once(parser, 'pdfParser_dataReady');
  parser.parseBuffer(Buffer.from(result.base64, 'base64'));
  const [{Pages}] = await parsing;
  const pages = Pages.map(({Texts}) =>
    Texts.map(({R: [{T: text}]}) => decodeURIComponent(text)).join(' '),
  );
  return {...result, pages};
}

it('prints the floor plan on one page', async () => {
  const {host, event} = await createSeatedWedding(backend);

  const {pages, fileName} = await print(host, event, ['floorPlan']);

  expect(fileName).toBe('Amara & Jonas printout.pdf');
  expect(pages).toEqual([
    expect.stringMatching(/Dance floor.*Head table.*Table 4/),
  ]);
});

it('lists each person at a table with their answers', async () => {
  const {host, event} = await createSeatedWedding(backend);

  const {pages} = await print(host, event, ['tableLists']);

  expect(pages.join(' ')).toContain(
    '3 Ana Ribeiro Main course: Fish Any allergies? Walnuts 4 Rui Ribeiro Main course: Risotto 5 Free',
  );
});

it('orders the door list alphabetically, without guests who are not coming', async () => {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const [absentGuest] = await addGuests(
    host,
    event,
    ['Bea', 'Zed', 'émile', 'Adam'].map(name => ({name})),
  );
  await host.call('setReply', {
    eventId: event.id,
    guestId: absentGuest.id,
    replyStatus: 'notComing',
  });

  const {pages} = await print(host, event, ['doorList']);

  expect(pages[0].match(/Adam|Bea|émile|Zed/g)).toEqual([
    'Adam',
    'émile',
    'Zed',
  ]);
});

it('continues a long door list on further pages', async () => {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  await addGuests(host, event, 100);

  const {pages} = await print(host, event, ['doorList']);

  expect(pages).toHaveLength(4);
  expect(new Set(pages.join(' ').match(/Guest \d+/g)).size).toBe(100);
});

it('prints a place card for each person, named or not', async () => {
  const {host, event, tables} = await createSeatedWedding(backend);
  await seatGuest(
    host,
    await addGuest(host, event, {name: 'Ελένη Жукова', partySize: 2}),
    tables[0],
  );

  const {pages, transliterations} = await print(host, event, ['placeCards']);

  expect(pages[0]).toMatch(
    /Ελένη Жукова Table 1, seat 1.*Guest of Ελένη Жукова Table 1, seat 2.*Rui Ribeiro Table 3, seat 4/,
  );
  expect(transliterations).toEqual([]);
});

it('reports a transliterated name once across all sections', async () => {
  const {host, event, tables} = await createSeatedWedding(backend);
  await seatGuest(
    host,
    await addGuest(host, event, {name: '王小明', partySize: 2}),
    tables[0],
  );

  const {transliterations} = await print(host, event, [
    'tableLists',
    'doorList',
    'placeCards',
  ]);

  expect(transliterations).toEqual([
    {original: '王小明', printed: 'WangXiaoMing'},
  ]);
});

it('prints an ended event', async () => {
  const {host, event} = await createSeatedWedding(backend);
  await endEvent(host, event);

  expect((await print(host, event, ['doorList'])).pages[0]).toContain(
    'Ana Ribeiro +1 with Rui Ribeiro Table 3, seats 3–4',
  );
});

it('refuses when the chosen sections are empty', async () => {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);

  await expect(
    print(host, event, ['floorPlan', 'placeCards']),
  ).rejects.toMatchObject({reason: 'nothing_to_print'});
});
