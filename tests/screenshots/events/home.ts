import {OCCASION_LABELS, OCCASION_TYPES} from '@foyer/domain/model';
import {DAY_MS} from '@foyer/domain/time';
import {
  createDraftEvent,
  createHost,
  createPublishedEvent,
} from '../../support';
import {captureErrorAndLoading} from '../runner/firestoreFaults';
import type {Scenes} from '../runner/scene';
import {createLiveWedding, createVerifiedHost, LONG_TITLE} from './fixtures';

export const homeScenes: Scenes = {
  async emptyHome({backend, openApp, waitForText, capture}) {
    await openApp({user: await createHost(backend, {isEmailVerified: false})});
    await waitForText('No events yet');
    await capture();
  },

  async homeUnavailable(context) {
    const user = await createVerifiedHost(context.backend);
    await captureErrorAndLoading(context, () => context.openApp({user}));
  },

  async home({backend, openApp, press, waitForText, capture, setOffline}) {
    const host = await createVerifiedHost(backend);
    await createLiveWedding(host);
    await createPublishedEvent(host, {
      title: 'Summer Seminar',
      venueName: 'City Library',
    });
    await createDraftEvent(host, {
      title: 'Theo turns 40',
      occasionType: 'birthday',
      startAt: Date.now() + 40 * DAY_MS,
    });
    await openApp({user: host});
    await waitForText('8 checked in');
    await capture('filled');
    await setOffline();
    await press('Past');
    await capture('offline-past');
    await setOffline(false);
    await press('New event');
    await waitForText('Upgrade needed');
    await capture('plan-limit');
  },

  async covers({backend, openApp, waitForText, capture}) {
    const host = await createVerifiedHost(backend, {plan: {eventLimit: 6}});
    for (const occasionType of OCCASION_TYPES) {
      await createPublishedEvent(host, {
        occasionType,
        title:
          occasionType === 'meeting'
            ? LONG_TITLE
            : OCCASION_LABELS[occasionType],
      });
    }
    await openApp({user: host});
    await waitForText('0 registered');
    await capture('all', {height: 1700});
  },
};
