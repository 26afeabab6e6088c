import type {Event} from '@foyer/domain/model';
import {uploadFile} from '../../../dev/uploadFile';
import {
  createHost,
  createPublishedEvent,
  createRequestId,
  type TestBackend,
} from '../../support';

type HostedEvent = Awaited<ReturnType<typeof createEvent>>;

const NEXT_YEAR = new Date().getUTCFullYear() + 1;

export const TALL_VIEWPORT = {height: 1400};

export const WEDDING: Partial<Event> = {
  title: 'Amara & Jonas',
  occasionType: 'wedding',
  startAt: Date.UTC(NEXT_YEAR, 5, 12, 15),
  venueName: 'Orangery Hall',
  venueAddress: 'Schlossallee 4, Potsdam',
  hostedBy: 'Amara and Jonas',
  description:
    'The ceremony begins in the garden, followed by dinner and dancing.',
};

export const SEMINAR: Partial<Event> = {
  title: 'Summer Seminar',
  startAt: Date.UTC(NEXT_YEAR, 6, 3, 7, 30),
  venueName: 'City Library',
  hostedBy: 'Maya Okafor',
  capacity: 8,
};

export const LONG_EVENT_TEXT: Partial<Event> = {
  title:
    'The Twenty-Fifth International Symposium on Sustainable Urban Transport, Donaudampfschifffahrtsgesellschaft and Friends',
  venueName: 'The Great Hall of the Royal Botanical Gardens, East Wing',
  venueAddress: 'Königin-Luise-Straße 6–8, 14195 Berlin-Dahlem, Germany',
  hostedBy: 'The Friends of the Royal Botanical Gardens',
  description:
    'A morning of short talks on how cities stay cool, with time for questions. '.repeat(
      5,
    ),
};

export const LONG_PARTY = {
  name: 'Maria-Magdalena van der Berg Featherstonehaugh 王小明',
  partySize: 6,
};

export async function createEvent(
  backend: TestBackend,
  overrides: Partial<Event>,
) {
  const host = await createHost(backend);
  return {host, event: await createPublishedEvent(host, overrides)};
}

export function uploadProgramme(
  backend: TestBackend,
  {host, event}: HostedEvent,
) {
  return uploadFile(backend.settings, host.idToken, {
    eventId: event.id,
    name: 'Order of the day',
    bytes: Buffer.from('%PDF-1.7\n%%EOF\n'),
  });
}

export function sendHostMessage(
  {host, event}: HostedEvent,
  guestId: string,
  body: string,
) {
  return host.call('sendMessage', {
    eventId: event.id,
    guestId,
    role: 'host',
    requestId: createRequestId(),
    body,
  });
}
