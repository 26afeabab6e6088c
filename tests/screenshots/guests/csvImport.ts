import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Scenes} from '../runner/scene';
import {openEmptyEvent} from './fixtures';

const FIXTURE_DIRECTORY = join(
  __dirname,
  '../../../packages/domain/src/csv/fixtures',
);
const WEDDING_CSV = `First Name,Last Name,Email,Mobile,Group,Postcode,RSVP
Omar,Haddad,omar@example.test,,Neighbours,N1 9GU,Yes
Rana,Haddad,omar@example.test,,Neighbours,N1 9GU,Yes
Sami,Haddad,,,Neighbours,N1 9GU,
Noor,Patel,noor@example.test,07700 900321,Choir,E8 3DL,Yes
Lena,Fischer,,,Choir,,
Priya,Nair,priya@,,Choir,,Yes
Theo,Marsh,theo@example.test,,Friends,,Declined`;

const CLEAN_CSV = `Name,Email
Omar Haddad,omar@example.test
Noor Patel,noor@example.test`;

export const csvImportScenes: Scenes = {
  async import(context) {
    const {press, waitForText, capture, queuePickedFile} = context;
    await openEmptyEvent(context, 'CsvImport');
    await waitForText('Bring your guest list');
    await capture('pick');
    queuePickedFile(
      'guests.csv',
      'text/csv',
      readFileSync(join(FIXTURE_DIRECTORY, 'windows-1252.csv')),
    );
    await press('Choose a CSV file');
    await waitForText('This file can’t be imported');
    await capture('refused');
    queuePickedFile('wedding-guests.csv', 'text/csv', WEDDING_CSV);
    await press('Choose another file');
    await waitForText('Match the columns');
    await capture('mapping');
    await press('Postcode');
    await capture('fields');
    await press('Don’t import');
    await press('Continue');
    await waitForText('Check before you import');
    await capture('preview');
    await press('Ready');
    await capture('ready');
    await press('Import 2 guests');
    await waitForText('2 guests added');
    await capture('summary');
    await press('Add 2 to their parties');
    await waitForText('Added to Omar’s party');
    await capture('recovered');
    await press('Add to a party…');
    await capture('party-picker');
  },

  async submission(context) {
    const {press, waitForText, capture, queuePickedFile} = context;
    await openEmptyEvent(context, 'CsvImport');
    queuePickedFile('guests.csv', 'text/csv', CLEAN_CSV);
    await press('Choose a CSV file');
    await press('Continue');
    await waitForText('Import 2 guests');
    const restoreServer = await context.failServer();
    await press('Import 2 guests');
    await waitForText(/Nobody will be added twice/);
    await capture('error');
    await restoreServer();
    await press('Import 2 guests');
    await waitForText('2 guests added');
    await capture('summary');
  },

  async planLimit(context) {
    const {press, waitForText, capture, queuePickedFile} = context;
    await openEmptyEvent(context, 'CsvImport', {guestLimitPerEvent: 2});
    queuePickedFile(
      'guests.csv',
      'text/csv',
      readFileSync(join(FIXTURE_DIRECTORY, 'plain.csv')),
    );
    await press('Choose a CSV file');
    await press('Continue');
    await waitForText(/Basic plan/);
    await capture('preview');
  },
};
