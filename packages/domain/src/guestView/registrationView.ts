import {formatCount, OCCASION_LABELS, type Event} from '../model';
import {getActiveQuestions} from '../questions';

/** The fields of an event that anyone with its link may read. */
export type PublicEvent = Pick<
  Event,
  | 'id'
  | 'slug'
  | 'title'
  | 'occasionType'
  | 'startAt'
  | 'endAt'
  | 'timeZone'
  | 'venueName'
  | 'venueAddress'
  | 'hostedBy'
  | 'description'
  | 'bannerKey'
  | 'seatingMode'
  | 'maxPartySize'
  | 'waitlistEnabled'
  | 'questions'
>;

export type PublishedRegistrationView = {
  state: 'open' | 'waitlist' | 'full' | 'closed' | 'ended';
  event: PublicEvent;
  /** In people; null without a capacity. */
  remainingCapacity: number | null;
};

export type RegistrationView =
  PublishedRegistrationView | {state: 'draft' | 'unknown'; event: null};

type Notice = {title: string; message: string};

const LOW_CAPACITY_THRESHOLD = 20;

export const REGISTRATION_NOTICES: Record<
  Exclude<RegistrationView['state'], 'open'>,
  Notice
> = {
  waitlist: {
    title: 'Event is full',
    message: 'Join the waitlist and we’ll email you as soon as there’s room.',
  },
  full: {
    title: 'Event is full',
    message: 'Every place is taken. Check back later in case someone cancels.',
  },
  closed: {
    title: 'Registration is closed',
    message: 'The host isn’t taking new registrations.',
  },
  ended: {title: 'Registration is closed', message: 'This event has ended.'},
  draft: {
    title: 'Not open yet',
    message:
      'The host is still preparing this event. Keep the link and check back soon.',
  },
  unknown: {
    title: 'We can’t find this event',
    message:
      'The link may be incomplete, or the event was deleted. Ask the host for a new one.',
  },
};

export function toPublicEvent(event: Event): PublicEvent {
  return {
    id: event.id,
    slug: event.slug,
    title: event.title,
    occasionType: event.occasionType,
    startAt: event.startAt,
    endAt: event.endAt,
    timeZone: event.timeZone,
    venueName: event.venueName,
    venueAddress: event.venueAddress,
    hostedBy: event.hostedBy,
    description: event.description,
    bannerKey: event.bannerKey,
    seatingMode: event.seatingMode,
    maxPartySize: event.maxPartySize,
    waitlistEnabled: event.waitlistEnabled,
    questions: getActiveQuestions(event.questions),
  };
}

/** "8 places left", or null unless registration is open and few remain. */
export function formatRemainingCapacity({
  state,
  remainingCapacity,
}: PublishedRegistrationView): string | null {
  return state === 'open' &&
    remainingCapacity !== null &&
    remainingCapacity <= LOW_CAPACITY_THRESHOLD
    ? `${formatCount(remainingCapacity, 'place')} left`
    : null;
}

/** "Seminar · Hosted by Maya Okafor". */
export function formatEventByline({
  occasionType,
  hostedBy,
}: Pick<Event, 'occasionType' | 'hostedBy'>): string {
  const occasion = OCCASION_LABELS[occasionType];
  return hostedBy ? `${occasion} · Hosted by ${hostedBy}` : occasion;
}

/** What follows a successful registration. */
export function getNextStepMessage({
  seatingMode,
}: Pick<Event, 'seatingMode'>): string {
  return seatingMode === 'open'
    ? 'Your ticket comes by email. Show it at the door.'
    : 'Your ticket comes by email once the host has given you a seat.';
}
