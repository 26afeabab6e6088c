import {setUpTestBackend} from '../../support';
import {getRegistrationUrl, requestPage} from '../../support/webPages';
import {setUpEvent} from '../admission/helpers';

const backend = setUpTestBackend({deliversNotifications: false});

it('refuses a web form of more than 256 KB and registers nobody', async () => {
  const {event, listGuests} = await setUpEvent(backend);

  const {status} = await requestPage(getRegistrationUrl(backend, event), {
    name: 'Ana Ribeiro',
    email: 'ana@example.test',
    padding: 'x'.repeat(256 * 1024),
  });

  expect(status).toBe(413);
  expect(await listGuests()).toEqual([]);
});
