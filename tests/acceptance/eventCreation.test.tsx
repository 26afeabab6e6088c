import {collections} from '@foyer/domain/model';
import {screen} from '@testing-library/react-native';
import {createPngBytes} from '../functions/files/fileFixtures';
import {createHost, setUpTestBackend} from '../support';
import {fillFields, press} from '../support/interactions';
import {renderApp} from '../support/renderApp';
import {requestPage} from '../support/webPages';

const backend = setUpTestBackend();

it('2. Creating an event: the dashboard shows a link and a QR, and the link opens the page with the banner', async () => {
  const bannerBytes = await createPngBytes();
  const app = await renderApp(backend, {user: await createHost(backend)});
  app.device.queuePickedFile({
    name: 'banner.png',
    mimeType: 'image/png',
    content: bannerBytes,
  });

  await press('Create an event');
  await fillFields({Title: 'Spring Seminar', 'Capacity (optional)': '50'});
  await press('Add banner');
  await press('Publish');
  await press('Copy link');

  const link = app.device.state.clipboardText;
  expect(link).toMatch(/\/r\/[A-Za-z0-9]{10}$/);
  expect(screen.getByText(link.replace('http://', ''))).toBeOnTheScreen();
  expect(
    screen.getByRole('img', {name: 'Registration QR code'}),
  ).toBeOnTheScreen();
  expect(await backend.readCollection(collections.events())).toMatchObject([
    {title: 'Spring Seminar', capacity: 50, publishedAt: expect.any(Number)},
  ]);

  const page = await requestPage(link);
  const [, bannerUrl] = /<img[^>]* src="([^"]*\/banners\/[^"]*)"/.exec(
    page.html,
  );
  const banner = await fetch(new URL(bannerUrl, link));
  expect(page.text).toContain('Spring Seminar');
  expect(Buffer.from(await banner.arrayBuffer())).toEqual(bannerBytes);
});
