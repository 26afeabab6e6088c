import {collections} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import {screen, waitFor} from '@testing-library/react-native';
import {addGuest, setUpTestBackend} from '../../support';
import {pickCsvFile, pressLabel, pressText, setUpEvent} from './support';

const backend = setUpTestBackend();
const TWO_GUESTS_CSV =
  'name,email,category\nAna Lee,ana.lee@example.test ,Choir\nBo Kim,bo@example.test,choir';
const HOUSEHOLD_CSV =
  'name,email\nChen Wei,chen@example.test\nMei Wei,chen@example.test\nTao Wei,\nLena Fischer,';

async function openPreview({openScreen}, content) {
  const app = await openScreen('CsvImport');
  await pickCsvFile(app, content);
  await pressText('Continue');
  return app;
}

async function importHousehold() {
  const setup = await setUpEvent(backend);
  await openPreview(setup, HOUSEHOLD_CSV);
  await pressText('Import 1 guest');
  await screen.findByText('1 guest added');
  return setup;
}

describe('CSV import', () => {
  it('refuses a file that is not UTF-8 and says what to do', async () => {
    const {openScreen} = await setUpEvent(backend);

    await pickCsvFile(
      await openScreen('CsvImport'),
      Buffer.from('name\nJörg', 'latin1'),
    );

    expect(await screen.findByText(/pick “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('imports with the mapping that the host changed, kept after going back', async () => {
    const {openScreen, readGuests} = await setUpEvent(backend);
    const app = await openScreen('CsvImport');
    await pickCsvFile(app, 'name,email,heads\nAna,ana@example.test,3');

    await pressText('heads');
    await pressText('Party size');
    await pressText('Continue');
    await app.goBack();
    await pressText('Continue');
    await pressText('Import 1 guest');

    await screen.findByText('1 guest added');
    expect(await readGuests()).toMatchObject([{name: 'Ana', partySize: 3}]);
  });

  it('flags a guest who was added by hand with the email in another case', async () => {
    const setup = await setUpEvent(backend);
    await addGuest(setup.host, setup.event, {
      name: 'Ana Lee',
      email: 'Ana.Lee@example.test',
    });

    await openPreview(setup, TWO_GUESTS_CSV);

    expect(
      await screen.findByText('Already on the guest list'),
    ).toBeOnTheScreen();
  });

  it('shows the upgrade notice for rows beyond the plan', async () => {
    await openPreview(
      await setUpEvent(backend, {}, {guestLimitPerEvent: 1}),
      TWO_GUESTS_CSV,
    );

    expect(
      await screen.findByText('Over your plan’s guest limit'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Upgrade needed')).toBeOnTheScreen();
  });

  it('creates no category when the host declines', async () => {
    const setup = await setUpEvent(backend);
    await openPreview(setup, TWO_GUESTS_CSV);

    await pressLabel('Create 1 new category');
    await pressText('Import 2 guests');

    await screen.findByText('2 guests added');
    expect(
      await backend.readCollection(collections.categories(setup.event.id)),
    ).toEqual([]);
  });

  it('adds nobody twice when the response is lost and the host retries', async () => {
    const setup = await setUpEvent(backend);
    await openPreview(setup, TWO_GUESTS_CSV);
    backend.dropNextResponse('importGuests');

    await pressText('Import 2 guests');
    await screen.findByText(/Nobody will be added twice/);
    await pressText('Import 2 guests');

    await screen.findByText('2 guests added');
    expect(await setup.readGuests()).toHaveLength(2);
  });

  it('adds one skipped row to the suggested party', async () => {
    const setup = await setUpEvent(backend);
    await openPreview(
      setup,
      'name,email\nChen Wei,chen@example.test\nMei Wei,chen@example.test',
    );
    await pressText('Import 1 guest');

    await pressText('Add to Chen’s party');

    await screen.findByText('Added to Chen’s party');
    expect(await setup.readGuests()).toMatchObject([
      {partySize: 2, companionNames: ['Mei Wei']},
    ]);
  });

  it('adds every skipped row with a suggested party at once', async () => {
    const {readGuests} = await importHousehold();

    await pressText('Add 2 to their parties');

    await screen.findAllByText('Added to Chen’s party');
    expect(await readGuests()).toMatchObject([
      {partySize: 3, companionNames: ['Mei Wei', 'Tao Wei']},
    ]);
  });

  it('adds a skipped row to a party that the host picks', async () => {
    const {readGuests} = await importHousehold();

    await pressText('Add to a party…');
    await pressText('Chen Wei');

    await screen.findByText('Added to Chen’s party');
    expect(await readGuests()).toMatchObject([
      {companionNames: ['Lena Fischer']},
    ]);
  });

  it('adds every skipped row without contact details at once', async () => {
    const {readGuests} = await importHousehold();

    await pressText('Add 3 without contact details');

    await waitFor(() =>
      expect(screen.getAllByText('Added without contact details')).toHaveLength(
        3,
      ),
    );
    expect((await readGuests()).map(({email}) => email)).toEqual([
      'chen@example.test',
      null,
      null,
      null,
    ]);
  });

  it('reports skipped rows as added when the response is lost and the host retries', async () => {
    const {readGuests} = await importHousehold();
    backend.dropNextResponse('importGuests');
    await pressText('Add 3 without contact details');
    await screen.findByText(getRefusalMessage('unavailable'));

    await pressText('Add 3 without contact details');

    await screen.findAllByText('Added without contact details');
    expect(await readGuests()).toHaveLength(4);
  });

  it('says why a skipped row cannot be added to a full event', async () => {
    await openPreview(
      await setUpEvent(backend, {capacity: 1}),
      'name,email\nChen Wei,chen@example.test\nLena Fischer,',
    );
    await pressText('Import 1 guest');

    await pressText('Add without contact details');

    expect(
      await screen.findByText('Doesn’t fit within the event’s capacity'),
    ).toBeOnTheScreen();
  });
});
