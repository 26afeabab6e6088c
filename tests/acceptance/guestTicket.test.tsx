import {screen} from '@testing-library/react-native';
import {QrCode} from '../../src/components';
import {openGuestEvent} from '../screens/guestSide/support';
import {addTable, seatGuest, setUpTestBackend} from '../support';

const backend = setUpTestBackend();

it('Seating and ticket: the guest’s app shows a QR code with the table label and seat number', async () => {
  const {host, event, guest} = await openGuestEvent(backend);
  expect(screen.getByText('Awaiting seat')).toBeOnTheScreen();

  const {ticketCode} = await seatGuest(
    host,
    guest,
    await addTable(host, event),
    2,
  );

  expect(await screen.findByLabelText('Seat 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Table 1')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(
    `EVT:${event.id}:${ticketCode}`,
  );
});
