import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addGuest, setUpTestBackend} from '../../support';
import {renderApp} from '../../support/renderApp';
import {createSeatedWedding} from '../../support/weddingFixtures';

const backend = setUpTestBackend({deliversNotifications: false});

async function openPrintSheet(host, event) {
  const app = await renderApp(backend, {
    user: host,
    route: 'Seating',
    params: {eventId: event.id},
  });
  fireEvent.press(await screen.findByLabelText('More seating actions'));
  fireEvent.press(await screen.findByText('Print'));
  await screen.findByText('Create PDF');
  return app;
}

it('hands the PDF to the share sheet', async () => {
  const {host, event} = await createSeatedWedding(backend);
  const {device} = await openPrintSheet(host, event);

  fireEvent.press(screen.getByText('Create PDF'));

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([
      {name: 'Amara & Jonas printout.pdf', mimeType: 'application/pdf'},
    ]),
  );
});

it('lists transliterated names before sharing', async () => {
  const {host, event} = await createSeatedWedding(backend);
  await addGuest(host, event, {name: '王小明'});
  const {device} = await openPrintSheet(host, event);

  fireEvent.press(screen.getByText('Create PDF'));

  await screen.findByText('Printed as WangXiaoMing');
  expect(device.sharedFiles).toEqual([]);
  fireEvent.press(screen.getByText('Share PDF'));
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
});
