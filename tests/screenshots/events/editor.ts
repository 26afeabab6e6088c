import {renderCoverSvg} from '@foyer/domain/covers';
import type {Scenes} from '../runner/scene';
import {createLiveWedding, createVerifiedHost} from './fixtures';

/** A bright picture is the hardest background for a white title. */
async function createBrightBanner(page) {
  const bannerPage = await page.context().newPage();
  await bannerPage.setContent(renderCoverSvg('brand'));
  const bytes = await bannerPage.locator('svg').screenshot();
  await bannerPage.close();
  return bytes;
}

export const editorScenes: Scenes = {
  async editor({backend, page, openApp, press, waitForText, capture}) {
    await openApp({
      user: await createVerifiedHost(backend),
      route: 'EventEditor',
    });
    await waitForText('Add banner');
    await capture('empty', {height: 1650});
    await press('Publish');
    await waitForText('Enter a title');
    await capture('invalid');
    await page.getByLabel('Title').fill('Theo turns 40');
    await press('Birthday');
    await press(/^Time zone:/);
    await page.getByRole('searchbox').fill('united');
    await capture('time-zone');
    await page.getByRole('searchbox').fill('Gondolin');
    await capture('time-zone-empty');
    await press('Close');
    await press('Back');
    await waitForText('Discard your changes?');
    await capture('discard');
  },

  async banner({
    backend,
    page,
    openApp,
    press,
    waitForText,
    capture,
    queuePickedFile,
  }) {
    const host = await createVerifiedHost(backend);
    await openApp({user: host, route: 'EventEditor'});
    await page.getByLabel('Title').fill('Spring Seminar');
    queuePickedFile('banner.png', 'image/png', await createBrightBanner(page));
    await press('Add banner');
    await waitForText('Change banner');
    backend.fileServer.setAvailable(false);
    await press('Publish');
    await waitForText(/but its banner isn’t/);
    await capture('failed');
    backend.fileServer.setAvailable(true);
    await press('Try again');
    await waitForText('Registration is open');
    await capture('dashboard');
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 400);
    await capture('scrolled');
    await page.mouse.wheel(0, -400);
    await capture('tablet', {width: 1024, height: 900});
  },

  async editorSave({
    backend,
    page,
    openApp,
    press,
    waitForText,
    capture,
    failServer,
  }) {
    const host = await createVerifiedHost(backend);
    const event = await createLiveWedding(host);
    await openApp({
      user: host,
      route: 'EventEditor',
      params: {eventId: event.id},
    });
    await page.getByLabel('Venue').fill('Palm House');
    await waitForText('Tell guests');
    await failServer();
    await press('Save changes');
    await waitForText(/can’t be reached/);
    await capture('failed');
  },
};
