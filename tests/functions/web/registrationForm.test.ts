import {collections} from '@foyer/domain/model';
import {
  createUniqueEmail,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {requestPage} from '../../support/webPages';
import {ALLERGY_QUESTION, MEAL_QUESTION} from '../../support/weddingFixtures';
import {createPageFixtures} from './pageFixtures';

const backend = setUpTestBackend();
const {createPage} = createPageFixtures(backend);

describe('submitting', () => {
  it('keeps the input and shows each error beside its field', async () => {
    const {submit, readGuests} = await createPage();

    const {status, html} = await submit({
      name: ' ',
      email: 'ana@',
      phone: '07700 900123',
    });

    expect(status).toBe(422);
    expect(html).toContain('id="name-error">Enter a name<');
    expect(html).toContain('id="email-error">Enter a complete email address<');
    expect(html).toContain('value="07700 900123"');
    expect(await readGuests()).toEqual([]);
  });

  it.each(['0', '11', '1.5', 'two', '', '1e9'])(
    'refuses the party size "%s"',
    async partySize => {
      const {submit} = await createPage();

      expect((await submit({partySize})).html).toContain(
        'id="partySize-error">Choose a party size',
      );
    },
  );

  it('treats a bracketed field as missing', async () => {
    const {url} = await createPage();

    const {html} = await requestPage(url, {
      'name[first]': 'Ana',
      email: 'ana@example.test',
    });

    expect(html).toContain('id="name-error">Enter a name<');
  });

  it('registers once for a double submit', async () => {
    const {load, submit, readGuests} = await createPage();
    const [, requestId] = /name="requestId" value="(\w+)"/.exec(
      (await load()).html,
    );
    const fields = {email: createUniqueEmail(), requestId};

    const responses = await Promise.all([submit(fields), submit(fields)]);

    expect(responses.map(({status}) => status)).toEqual([200, 200]);
    expect(await readGuests()).toHaveLength(1);
    expect(await readEmails(backend, fields.email)).toHaveLength(1);
  });

  it('matches an email whatever its case and spaces', async () => {
    const {submit, readGuests} = await createPage();
    await submit({email: 'Ana.Lee@example.test'});

    expect((await submit({email: 'ana.lee@example.test '})).text).toContain(
      'Already registered.',
    );
    expect(await readGuests()).toHaveLength(1);
  });

  it('never puts the guest’s link in the confirmation', async () => {
    const {submit, readGuests} = await createPage();

    const {html} = await submit();

    const [guest] = await readGuests();
    expect(html).not.toContain(guest.accessToken);
  });

  it('refuses a party of 3 and accepts a party of 2 when 2 places remain', async () => {
    const {submit} = await createPage({capacity: 6});
    await submit({partySize: '4'});

    expect((await submit({partySize: '3'})).text).toContain(
      'Event is fullThere’s only room for 2 more people.',
    );
    expect((await submit({partySize: '2'})).text).toContain(
      'You’re registered',
    );
  });

  it('admits and emails 5 of 20 simultaneous registrations at capacity 5', async () => {
    const {submit, readGuests} = await createPage({capacity: 5, title: 'Rush'});

    const responses = await Promise.all(
      Array.from({length: 20}, () => submit()),
    );
    await backend.outbox.flush();

    expect(
      responses.filter(({text}) => text.includes('Event is full')),
    ).toHaveLength(15);
    expect(await readGuests()).toHaveLength(5);
    expect(
      backend.inbox.emails.filter(({subject}) => subject.includes('Rush')),
    ).toHaveLength(5);
  });

  it('stores companions and answers, and ignores people beyond the party size', async () => {
    const {submit, readGuests} = await createPage({
      questions: [MEAL_QUESTION, ALLERGY_QUESTION],
    });

    await submit({
      partySize: '2',
      'companionNames.0': 'Rui',
      'companionNames.1': 'Hidden',
      'answers.meal.0': 'fish',
      'answers.meal.1': 'beef',
      'answers.meal.2': 'fish',
      'answers.allergy.0': 'Walnuts',
    });

    expect(await readGuests()).toMatchObject([
      {
        companionNames: ['Rui'],
        answers: {meal: ['fish', 'beef'], allergy: ['Walnuts']},
      },
    ]);
  });

  it('asks for a companion’s required answer', async () => {
    const {submit} = await createPage({questions: [MEAL_QUESTION]});

    const {html} = await submit({partySize: '2', 'answers.meal.0': 'fish'});

    expect(html).toContain('id="answers.meal.1-error">Choose an option<');
  });

  it('offers the waitlist to a party that does not fit', async () => {
    const {event, submit} = await createPage({
      capacity: 1,
      waitlistEnabled: true,
    });

    expect((await submit({partySize: '2'})).text).toContain(
      'Join the waitlist',
    );
    expect(
      (await submit({partySize: '2', joinWaitlist: 'true'})).text,
    ).toContain('You’re on the waitlist');
    expect(
      await backend.readCollection(collections.waitlist(event.id)),
    ).toHaveLength(1);
  });

  it('emails the link again on request', async () => {
    const {event, url} = await createPage();
    const guest = await registerGuest(backend, event);
    await backend.outbox.flush();

    await requestPage(url, {intent: 'resendLink', linkEmail: guest.email});

    const [, email] = await readEmails(backend, guest.email);
    expect(email.subject).toBe('Your link for Spring Seminar');
    expect(email.text).toContain(`/g/${guest.accessToken}`);
  });
});
