import {collections} from '@foyer/domain/model';
import axe from 'axe-core';
import {
  addGuest,
  createHost,
  createPublishedEvent,
  decodeQrImage,
  readEmails,
  setUpTestBackend,
} from '../support';
import {createPage, launchBrowser} from '../support/browser';
import {getGuestPageUrl, getRegistrationUrl} from '../support/webPages';
import {createSeatedWedding} from '../support/weddingFixtures';

const backend = setUpTestBackend({deliversNotifications: false});
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);
afterAll(() => browser.close());

async function openPage(url, options = {}) {
  const page = await createPage(browser, options);
  await page.goto(url);
  return page;
}

async function registerAna(event) {
  const page = await openPage(getRegistrationUrl(backend, event), {
    javaScriptEnabled: false,
  });
  await page.getByLabel('Name', {exact: true}).fill('Ana Ribeiro');
  await page.getByLabel('Email', {exact: true}).fill('ana@example.test');
  await page.getByRole('button', {name: 'Register'}).click();
  return page;
}

describe('without JavaScript', () => {
  it('acceptance check 3: self registration on the web page', async () => {
    const event = await createPublishedEvent(await createHost(backend));

    const page = await registerAna(event);

    await page.getByRole('heading', {name: 'You’re registered'}).waitFor();
    const guests = await backend.readCollection(collections.guests(event.id));
    expect(guests).toMatchObject([{email: 'ana@example.test', source: 'self'}]);
    expect(
      await backend.readCollection(collections.notifications()),
    ).toContainEqual(
      expect.objectContaining({
        guestId: guests[0].id,
        type: 'registration',
        channel: 'email',
        status: 'queued',
      }),
    );
  });

  it('acceptance check 4: duplicate registration on the web page', async () => {
    const event = await createPublishedEvent(await createHost(backend));
    await (await registerAna(event)).getByText('You’re registered').waitFor();

    const page = await registerAna(event);

    expect(await page.getByRole('alert').innerText()).toContain(
      'Already registered.',
    );
    expect(
      await backend.readCollection(collections.guests(event.id)),
    ).toHaveLength(1);
  });

  it('shows the fields of as many companions as the party size selects', async () => {
    const event = await createPublishedEvent(await createHost(backend));
    const page = await openPage(getRegistrationUrl(backend, event), {
      javaScriptEnabled: false,
    });
    const companions = page.getByRole('textbox', {name: 'Their name'});

    expect(await companions.count()).toBe(0);
    await page.getByLabel('Party size').selectOption('3');
    expect(await companions.count()).toBe(2);
  });
});

it('shows a ticket that decodes in the dark theme', async () => {
  const {event, guest} = await createSeatedWedding(backend);
  const page = await openPage(getGuestPageUrl(backend, guest), {
    colorScheme: 'dark',
  });

  expect(decodeQrImage(await page.screenshot())).toBe(
    `EVT:${event.id}:${guest.ticketCode}`,
  );
});

describe.each(['light', 'dark'])(
  'at 320 points in the %s theme',
  colorScheme => {
    const options = {colorScheme, viewport: {width: 320, height: 568}};
    const longText = {
      title: 'W'.repeat(120),
      venueName: 'V'.repeat(120),
      hostedBy: 'H'.repeat(120),
    };

    async function findProblems(page) {
      await page.evaluate(axe.source);
      const {violations} = await page.evaluate('axe.run()');
      const isOverflowing = await page.evaluate(
        'document.documentElement.scrollWidth > innerWidth',
      );
      return [
        ...violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
        ...(isOverflowing ? ['horizontal overflow'] : []),
      ];
    }

    it('the registration form with errors is accessible', async () => {
      const {event} = await createSeatedWedding(backend, longText);
      const page = await openPage(getRegistrationUrl(backend, event), options);
      await page.getByLabel('Party size').selectOption('2');
      await page.getByRole('button', {name: 'Register'}).click();
      await page.getByText('Enter a name').waitFor();

      expect(await findProblems(page)).toEqual([]);
    });

    it('the ticket page is accessible', async () => {
      const {guest} = await createSeatedWedding(backend, longText);

      expect(
        await findProblems(
          await openPage(getGuestPageUrl(backend, guest), options),
        ),
      ).toEqual([]);
    });

    it('the invitation page is accessible', async () => {
      const {host, event} = await createSeatedWedding(backend);
      const guest = await addGuest(host, event, {name: 'N'.repeat(120)});
      await host.call('sendInvitations', {eventId: event.id});

      expect(
        await findProblems(
          await openPage(getGuestPageUrl(backend, guest), options),
        ),
      ).toEqual([]);
    });

    it('the page of an unknown link is accessible', async () => {
      expect(
        await findProblems(
          await openPage(
            getRegistrationUrl(backend, {slug: 'unknown234'}),
            options,
          ),
        ),
      ).toEqual([]);
    });

    it('the ticket email is accessible', async () => {
      const {guest} = await createSeatedWedding(backend, longText);
      const [email] = await readEmails(backend, guest.email);
      const page = await createPage(browser, options);
      await page.setContent(email.html);

      expect(await findProblems(page)).toEqual([]);
    });
  },
);
