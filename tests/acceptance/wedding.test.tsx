import {paths} from '@foyer/domain/model';
import {fireEvent, screen} from '@testing-library/react-native';
import {findGreenCard, scanCode} from '../screens/door/doorScreen';
import {pickCsvFile, setUpEvent} from '../screens/guests/support';
import {readLastEmail} from '../screens/options/readLastEmail';
import {addTable, setUpTestBackend} from '../support';
import {fillFields, press} from '../support/interactions';
import {requestPage} from '../support/webPages';

const backend = setUpTestBackend();

const HOUSEHOLDS_CSV = `Name,Email
Chen Wei,chen@example.test
Mei Wei,chen@example.test
Omar Haddad,omar@example.test
Theo Marsh,theo@example.test
Rosa Ribeiro,`;

async function addMealQuestion() {
  await press('Add question');
  await fillFields({
    Question: 'Main course',
    'Choice 1': 'Trout',
    'Choice 2': 'Risotto',
  });
  fireEvent(screen.getByLabelText('Ask each person'), 'valueChange', true);
  fireEvent(screen.getByLabelText('Required'), 'valueChange', true);
  await press('Save question');
  await screen.findByText('2 choices · Each person · Required');
}

async function importHouseholds(app) {
  await pickCsvFile(app, HOUSEHOLDS_CSV);
  await press('Continue');
  await press('Import 3 guests');
  await press(/Add to Chen’s party/);
  await screen.findByText('Added to Chen’s party');
  await press(/Add without contact details/);
  await screen.findByText('Added without contact details');
  await press('Done');
}

async function replyOnWeb(address, fields) {
  const {guestPageUrl} = await readLastEmail(backend, address);
  await requestPage(guestPageUrl, fields);
  return guestPageUrl;
}

it('Wedding: import households, invite, collect meals, seat everyone with tickets held, send, check in', async () => {
  const {host, event, openScreen} = await setUpEvent(backend, {
    title: 'Amara & Jonas',
    occasionType: 'wedding',
  });
  const params = {eventId: event.id};
  await addTable(host, event);
  const app = await openScreen('Questions');
  await addMealQuestion();
  await app.navigate('CsvImport', params);
  await importHouseholds(app);

  await app.navigate('Invitations', params);
  await press('Send invitations (3)');
  await press('Send invitations');
  await screen.findByText('3 invitations sent.');

  const [meal] = (await backend.readDocument(paths.event(event.id))).questions;
  const [trout, risotto] = meal.choices.map(({id}) => id);
  const chenPageUrl = await replyOnWeb('chen@example.test', {
    intent: 'confirm',
    'companionNames.0': 'Mei Wei',
    [`answers.${meal.id}.0`]: trout,
    [`answers.${meal.id}.1`]: risotto,
  });
  await replyOnWeb('omar@example.test', {
    intent: 'confirm',
    [`answers.${meal.id}.0`]: trout,
  });
  await replyOnWeb('theo@example.test', {intent: 'decline'});
  expect(await screen.findByLabelText('Not coming: 1')).toBeOnTheScreen();
  expect(screen.getByText('3 people confirmed')).toBeOnTheScreen();

  await app.navigate('Answers', params);
  expect(await screen.findByLabelText('Trout: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Risotto: 1')).toBeOnTheScreen();
  expect(screen.getByText('3 answers · 1 not answered')).toBeOnTheScreen();

  await app.navigate('Seating', params);
  await press('Hold tickets');
  await screen.findByText('Tickets are on hold');
  await press('Seat everyone');
  await press('Apply');
  await screen.findByText('Send tickets (3)');
  const heldPage = (await requestPage(chenPageUrl)).html;
  expect(heldPage).toContain('Awaiting seat');
  expect(heldPage).not.toContain('Table 1');
  expect(
    (await readLastEmail(backend, 'chen@example.test')).ticketPayload,
  ).toBeNull();

  await press('Send tickets (3)');
  await press('Send');
  await screen.findByText(/Sent 2 tickets/);

  await app.navigate('Scanner', params);
  await screen.findByText('Up to date');
  await scanCode(
    app,
    (await readLastEmail(backend, 'chen@example.test')).ticketPayload,
  );
  const card = await findGreenCard();
  expect(card.getByText('Chen Wei')).toBeOnTheScreen();
  expect(card.getByText('Seats')).toBeOnTheScreen();
  expect(await screen.findByText('1 of 3 checked in')).toBeOnTheScreen();
}, 120_000);
