import {waitFor} from '@testing-library/react-native';
import {readSheet} from 'read-excel-file/node';
import {pressLabel, pressText, setUpEvent} from '../screens/guests/support';
import {addGuests, setUpTestBackend} from '../support';

const backend = setUpTestBackend();

it('12. Export: a workbook with 4 data rows and the chosen columns opens in the share sheet', async () => {
  const {host, event, openScreen} = await setUpEvent(backend);
  await addGuests(
    host,
    event,
    ['Ana', 'Bo', 'Cy', 'Di'].map(name => ({
      name,
      email: `${name}@example.test`,
    })),
  );
  const app = await openScreen('Export');

  await pressText('Select all');
  await pressText('Clear all');
  await pressLabel('Name');
  await pressLabel('Email');
  await pressText('Export 4 guests');

  await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1));
  const [file] = app.device.sharedFiles;
  expect(file.name).toBe('Spring Seminar guests.xlsx');
  expect(await readSheet(file.bytes)).toEqual([
    ['Name', 'Email'],
    ['Ana', 'ana@example.test'],
    ['Bo', 'bo@example.test'],
    ['Cy', 'cy@example.test'],
    ['Di', 'di@example.test'],
  ]);
});
