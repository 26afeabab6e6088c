import type {Event, NotificationType} from '@foyer/domain/model';

type NotificationText = {
  /** The push title and the email's subject. */
  getTitle: (event: Event) => string;
  /** The heading inside the email. */
  heading: string;
  /** Used unless the caller supplies a body. */
  body: string;
};

export const NOTIFICATION_TEXT: Record<NotificationType, NotificationText> = {
  registration: {
    getTitle: ({title}) => `You’re registered for ${title}`,
    heading: 'You’re registered',
    body: 'Your place is confirmed.',
  },
  ticket: {
    getTitle: ({title}) => `Your ticket for ${title}`,
    heading: 'Here’s your ticket',
    body: 'Your ticket is ready. Show its code at the door.',
  },
  message: {
    getTitle: ({title}) => `New message about ${title}`,
    heading: 'New message',
    body: 'You have a new message.',
  },
  reminder: {
    getTitle: ({title}) => `Reminder: ${title}`,
    heading: 'A reminder from your host',
    body: 'We’re looking forward to seeing you.',
  },
  invitation: {
    getTitle: ({title}) => `You’re invited to ${title}`,
    heading: 'You’re invited',
    body: 'Please let the host know whether you can come.',
  },
  replyReminder: {
    getTitle: ({title}) => `Can you make it to ${title}?`,
    heading: 'Can you make it?',
    body: 'The host hasn’t heard from you yet. Replying takes a minute.',
  },
  waitlist: {
    getTitle: ({title}) => `You’re on the waitlist for ${title}`,
    heading: 'You’re on the waitlist',
    body: 'The event is full for now. We’ll email you as soon as there’s room.',
  },
  guestLink: {
    getTitle: ({title}) => `Your link for ${title}`,
    heading: 'Here’s your link',
    body: 'Everything about this event is on your own page.',
  },
  cancellation: {
    getTitle: ({title}) => `You’re no longer down for ${title}`,
    heading: 'Change of plans',
    body: 'Your place has been released.',
  },
  eventChanged: {
    getTitle: ({title}) => `${title} has changed`,
    heading: 'The details have changed',
    body: 'The host has updated the time or the place.',
  },
  eventCancelled: {
    getTitle: ({title}) => `${title} is cancelled`,
    heading: 'This event is cancelled',
    body: 'The host has cancelled the event, and its tickets are no longer valid.',
  },
};
