import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {pickCsvFile, pressText, setUpEvent} from '../screens/guests/support';
import {setUpTestBackend} from '../support';

const backend = setUpTestBackend();

it('5. CSV import: the preview flags 1 of 5 rows, and confirming adds 4 guests', async () => {
  const {openScreen, readGuests} = await setUpEvent(backend);
  const app = await openScreen('Guests');

  await pressText('Import CSV');
  await pickCsvFile(
    app,
    readFileSync('packages/domain/src/csv/fixtures/plain.csv'),
  );
  await pressText('Continue');

  expect(await screen.findByLabelText('1 will be skipped')).toBeOnTheScreen();
  expect(await screen.findByText('Row 4 · Lena Fischer')).toBeOnTheScreen();
  expect(
    screen.getByText('Needs an email or a phone number'),
  ).toBeOnTheScreen();

  await pressText('Import 4 guests');
  await screen.findByText('4 guests added');
  await pressText('Done');

  expect(await screen.findByText('Zoë Ñúñez')).toBeOnTheScreen();
  expect((await readGuests()).map(({name, source}) => [name, source])).toEqual([
    ['Ana Ribeiro', 'csv'],
    ['Berg, Ola', 'csv'],
    ['Zoë Ñúñez', 'csv'],
    ['李明', 'csv'],
  ]);
});
