import {
  createDraftEvent,
  createHost,
  endEvent,
  setUpTestBackend,
} from '../../support';
import {getRegistrationUrl, requestPage} from '../../support/webPages';
import {ALLERGY_QUESTION, MEAL_QUESTION} from '../../support/weddingFixtures';
import {createPageFixtures} from './pageFixtures';

const backend = setUpTestBackend();
const {createPage} = createPageFixtures(backend);

describe('states', () => {
  it('shows the time in the event’s time zone', async () => {
    const {load} = await createPage({
      startAt: Date.parse('2099-06-12T16:00Z'),
      timeZone: 'Europe/Berlin',
    });

    expect((await load()).text).toContain(
      'Friday 12 June 209918:00 – 22:00, Berlin time',
    );
  });

  it('shows the places left when few remain', async () => {
    const {load, submit} = await createPage({capacity: 10});
    await submit({partySize: '2'});

    expect((await load()).text).toContain('8 places left');
  });

  it('replaces the form when the event is full', async () => {
    const {load, submit} = await createPage({capacity: 1});
    await submit();

    const {text, html} = await load();

    expect(text).toContain('Event is full');
    expect(html).not.toContain('name="name"');
  });

  it('refuses a submit while registration is closed', async () => {
    const {submit, readGuests} = await createPage({registrationOpen: false});

    expect(await submit()).toMatchObject({
      status: 409,
      text: expect.stringContaining('Registration is closed'),
    });
    expect(await readGuests()).toEqual([]);
  });

  it('says that an ended event has ended', async () => {
    const {host, event, load} = await createPage();
    await endEvent(host, event);

    expect((await load()).text).toContain(
      'Registration is closedThis event has ended.',
    );
  });

  it('reveals nothing of a draft', async () => {
    const draft = await createDraftEvent(await createHost(backend), {
      title: 'Surprise party',
    });

    const {status, html} = await requestPage(
      getRegistrationUrl(backend, draft),
    );

    expect(status).toBe(404);
    expect(html).toContain('Not open yet');
    expect(html).not.toContain('Surprise');
  });

  it.each(['unknown234', 'a%2Fb', '__name__'])(
    'answers the unknown slug %s with a page',
    async slug => {
      expect(
        await requestPage(getRegistrationUrl(backend, {slug})),
      ).toMatchObject({
        status: 404,
        text: expect.stringContaining('We can’t find this event'),
      });
    },
  );

  it('answers a malformed URL with a page', async () => {
    expect(
      await requestPage(getRegistrationUrl(backend, {slug: '%E0%A4'})),
    ).toMatchObject({
      status: 400,
      text: expect.stringContaining('That didn’t work'),
    });
  });

  it('omits the party size when the maximum is 1', async () => {
    const {load} = await createPage({maxPartySize: 1});

    expect((await load()).html).not.toContain('name="partySize"');
  });
});

describe('the document', () => {
  it('escapes the host’s and the guest’s text', async () => {
    const markup = '"><script>alert(1)</script>';
    const {submit} = await createPage({
      title: markup,
      venueName: markup,
      hostedBy: markup,
      description: markup,
      questions: [{...ALLERGY_QUESTION, label: markup}],
    });

    const {html} = await submit({
      name: markup,
      email: markup,
      requestId: markup,
    });

    expect(html).not.toContain('<script');
    expect(html).toContain('value="&quot;>&lt;script>alert(1)&lt;/script>"');
  });

  it('sends a policy that allows no script and no outside resource', async () => {
    const {load} = await createPage();

    expect((await load()).headers.get('content-security-policy')).toMatch(
      /^default-src 'none';style-src( 'sha256-[^']+')+;img-src 'self';form-action 'self';base-uri 'none';frame-ancestors 'none'$/,
    );
  });

  it('is under 30 KB uncompressed with the longest description and two questions', async () => {
    const {load} = await createPage({
      title: 'T'.repeat(120),
      description: 'd'.repeat(5000),
      questions: [MEAL_QUESTION, ALLERGY_QUESTION],
    });

    expect(Buffer.byteLength((await load()).html)).toBeLessThan(30_000);
  });
});
