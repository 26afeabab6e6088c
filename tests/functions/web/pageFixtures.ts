import {collections} from '@foyer/domain/model';
import {
  createHost,
  createPublishedEvent,
  createRequestId,
  createUniqueEmail,
  registerGuest,
} from '../../support';
import {
  getGuestPageUrl,
  getRegistrationUrl,
  requestPage,
} from '../../support/webPages';

export function createPageFixtures(backend) {
  async function createPage(overrides = {}) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host, overrides);
    const url = getRegistrationUrl(backend, event);
    return {
      host,
      event,
      url,
      load: () => requestPage(url),
      submit: (fields = {}) =>
        requestPage(url, {
          name: 'Ana Ribeiro',
          email: createUniqueEmail(),
          ...fields,
        }),
      readGuests: () => backend.readCollection(collections.guests(event.id)),
    };
  }

  async function createRegistration(overrides = {}) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host, overrides);
    return {host, event, guest: await registerGuest(backend, event)};
  }

  function sendHostMessage(host, guest, body) {
    return host.call('sendMessage', {
      eventId: guest.eventId,
      guestId: guest.id,
      role: 'host',
      requestId: createRequestId(),
      body,
    });
  }

  const requestGuestPage = (guest, fields?) =>
    requestPage(getGuestPageUrl(backend, guest), fields);

  return {createPage, createRegistration, requestGuestPage, sendHostMessage};
}
