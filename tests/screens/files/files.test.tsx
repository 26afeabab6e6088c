import {collections} from '@foyer/domain/model';
import {act, screen, userEvent} from '@testing-library/react-native';
import {
  addFile,
  createLegacyOfficeBytes,
  PDF_BYTES,
} from '../../functions/files/fileFixtures';
import {
  createHost,
  createPublishedEvent,
  endEvent,
  setUpTestBackend,
  waitUntil,
} from '../../support';
import {fillFields, press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

const backend = setUpTestBackend();
let host;
let event;

beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host);
});

const openFiles = () =>
  renderApp(backend, {user: host, route: 'Files', params: {eventId: event.id}});

async function uploadPickedFile(app, name, content) {
  app.device.queuePickedFile({name, mimeType: 'application/pdf', content});
  await press('Upload a file');
}

it('uploads a file on retry after the file store was down', async () => {
  const app = await openFiles();
  backend.fileServer.setAvailable(false);
  await uploadPickedFile(app, 'Menu & wine.pdf', PDF_BYTES);
  await screen.findByRole('button', {name: 'Try again'});

  backend.fileServer.setAvailable(true);
  await press('Try again');

  await screen.findByText('PDF · 1 KB');
  expect(
    await backend.readCollection(collections.files(event.id)),
  ).toMatchObject([{name: 'Menu & wine'}]);
});

it('names the supported types when a file is refused', async () => {
  await uploadPickedFile(await openFiles(), 'Menu.pdf', 'plain text');

  expect(await screen.findByText(/^Choose a PDF, an image/)).toBeOnTheScreen();
});

it('renames a file', async () => {
  await addFile(host, event, 'Menu');
  await openFiles();

  await press('Options for Menu');
  await press('Rename');
  await fillFields({Name: 'Dinner'});
  await press('Save');

  expect(
    await screen.findByRole('button', {name: 'Options for Dinner'}),
  ).toBeOnTheScreen();
});

it('deletes a file after confirmation', async () => {
  await addFile(host, event, 'Menu');
  await openFiles();

  await press('Options for Menu');
  await press('Delete');
  await press('Delete file');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});

it('saves a file of an ended event under its name', async () => {
  await addFile(host, event, 'Menu');
  await endEvent(host, event);
  const app = await openFiles();

  await press('Save Menu');

  expect(await waitUntil(() => app.device.savedFiles[0])).toEqual({
    name: 'Menu.pdf',
    mimeType: 'application/pdf',
    bytes: PDF_BYTES,
  });
});

it('requests a new link when the viewer’s link has expired', async () => {
  await addFile(host, event, 'Menu');
  const {device} = await openFiles();
  await userEvent.press(await screen.findByText('Menu'));
  const expiredView = await waitUntil(() => device.viewState.documentView);

  backend.clock.advance(301_000);
  await act(async () => expiredView.onError(new Error('HTTP 403')));

  const {url} = await waitUntil(() => device.viewState.documentView);
  expect((await fetch(url)).status).toBe(200);
});

it('offers the share sheet for a type that the web view cannot show', async () => {
  await addFile(host, event, 'Speech', createLegacyOfficeBytes('WordDocument'));
  const {device} = await openFiles();

  await userEvent.press(await screen.findByText('Speech'));
  await press('Open in another app');

  expect(await waitUntil(() => device.sharedFiles[0])).toMatchObject({
    name: 'Speech.doc',
  });
});
