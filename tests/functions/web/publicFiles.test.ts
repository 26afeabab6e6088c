import sharp from 'sharp';
import {uploadFile} from '../../../dev/uploadFile';
import {
  createHost,
  createPublishedEvent,
  setUpTestBackend,
} from '../../support';
import {getRegistrationUrl, requestPage} from '../../support/webPages';

const backend = setUpTestBackend({
  overrideServices: ({config}) => ({
    config: {
      ...config,
      appleAppId: 'TEAM123456.app.foyer',
      androidCertificateFingerprints: ['AA:BB'],
    },
  }),
});

async function createEventWithBanner() {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const bytes = await sharp({
    create: {width: 1600, height: 1600, channels: 3, background: 'teal'},
  })
    .png()
    .toBuffer();
  await uploadFile(backend.settings, host.idToken, {eventId: event.id, bytes});
  const pageUrl = getRegistrationUrl(backend, event);
  const {html} = await requestPage(pageUrl);
  return {
    event,
    html,
    bannerUrl: new URL(/class="banner" src="([^"]+)"/.exec(html)[1], pageUrl),
  };
}

async function readImageMetadata(url) {
  return sharp(await (await fetch(url)).arrayBuffer()).metadata();
}

const getPreviewImageUrl = html =>
  /property="og:image" content="([^"]+)"/.exec(html)[1];

describe('images', () => {
  it('serves the banner and its link preview a week after the page was rendered', async () => {
    const {html, bannerUrl} = await createEventWithBanner();
    backend.clock.advance(7 * 86_400_000);

    expect(await readImageMetadata(bannerUrl)).toMatchObject({
      format: 'png',
      width: 1600,
    });
    expect(await readImageMetadata(getPreviewImageUrl(html))).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
    });
  });

  it('downloads a banner once for simultaneous requests', async () => {
    const {bannerUrl} = await createEventWithBanner();
    const signedUrl = jest.spyOn(backend.services.fileStore, 'signedUrl');

    await Promise.all(
      Array.from({length: 10}, () => readImageMetadata(bannerUrl)),
    );

    expect(signedUrl).toHaveBeenCalledTimes(1);
  });

  it('gives a generated cover a JPEG link preview', async () => {
    const event = await createPublishedEvent(await createHost(backend));
    const {html} = await requestPage(getRegistrationUrl(backend, event));

    expect(await readImageMetadata(getPreviewImageUrl(html))).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
    });
  });

  it('serves only the event’s current banner', async () => {
    const {event} = await createEventWithBanner();

    expect(
      (
        await fetch(
          `${backend.settings.publicBaseUrl}/banners/${event.id}/other`,
        )
      ).status,
    ).toBe(404);
  });

  it('does not let a file store outage be cached', async () => {
    const {bannerUrl} = await createEventWithBanner();
    backend.fileServer.setAvailable(false);

    const response = await fetch(bannerUrl);

    expect([response.status, response.headers.get('cache-control')]).toEqual([
      503,
      'no-store',
    ]);
  });
});

describe('association files', () => {
  const readJson = async name =>
    (
      await fetch(`${backend.settings.publicBaseUrl}/.well-known/${name}`)
    ).json();

  it('names the configured iOS app', async () => {
    expect(await readJson('apple-app-site-association')).toMatchObject({
      applinks: {details: [{appIDs: ['TEAM123456.app.foyer']}]},
    });
  });

  it('names the configured Android certificates', async () => {
    expect(await readJson('assetlinks.json')).toMatchObject([
      {
        target: {
          package_name: 'app.foyer',
          sha256_cert_fingerprints: ['AA:BB'],
        },
      },
    ]);
  });
});
