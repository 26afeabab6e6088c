import {createRegistrationSchema, decideImport, trimCompanionNames} from '.';

const UNLIMITED = {
  capacity: null,
  headcount: 0,
  guestLimit: 300,
  guestCount: 0,
};
const buildRow = fields => ({
  name: 'Ana',
  email: null,
  phone: null,
  partySize: 1,
  ...fields,
});
const listStatuses = (...parameters) =>
  decideImport(...parameters).map(({status}) => status);

describe('decideImport', () => {
  it('matches a row without an email by name and phone, ignoring formatting', () => {
    const guest = buildRow({
      name: 'Inés Muñoz',
      email: 'ines@example.test',
      phone: '07700 900123',
    });
    const rows = [
      buildRow({name: 'INES  MUNOZ', phone: '07700-900-123'}),
      buildRow({name: 'Pablo Muñoz', phone: '07700 900123'}),
    ];

    expect(listStatuses(rows, [guest], UNLIMITED)).toEqual([
      'existing_guest',
      'admitted',
    ]);
  });

  it('admits namesakes with different emails', () => {
    const rows = [
      buildRow({email: 'a@example.test'}),
      buildRow({email: 'b@example.test'}),
    ];

    expect(listStatuses(rows, [], UNLIMITED)).toEqual(['admitted', 'admitted']);
  });

  it('admits a smaller party after one that exceeds capacity', () => {
    const rows = [
      buildRow({name: 'Large', partySize: 3}),
      buildRow({name: 'Small', partySize: 2}),
    ];

    expect(
      listStatuses(rows, [], {...UNLIMITED, capacity: 6, headcount: 4}),
    ).toEqual(['event_full', 'admitted']);
  });

  it('counts records against the guest limit', () => {
    const rows = [
      buildRow({name: 'First', partySize: 5}),
      buildRow({name: 'Second'}),
    ];

    expect(listStatuses(rows, [], {...UNLIMITED, guestCount: 299})).toEqual([
      'admitted',
      'guest_limit_reached',
    ]);
  });
});

describe('createRegistrationSchema', () => {
  const question = {
    id: 'company',
    label: 'Company',
    type: 'text',
    choices: [],
    isRequired: true,
    scope: 'party',
    isArchived: false,
  };

  it('reports field and answer errors together', () => {
    const schema = createRegistrationSchema({
      questions: [question],
      maxPartySize: 2,
    });

    const {error} = schema.safeParse({
      name: ' ',
      email: 'ana@',
      phone: '',
      partySize: 3,
    });

    expect(error.issues.map(({path}) => path.join('.')).sort()).toEqual([
      'answers.company.0',
      'email',
      'name',
      'partySize',
    ]);
  });
});

describe('trimCompanionNames', () => {
  it('keeps the index of a name after an unnamed companion', () => {
    expect(
      trimCompanionNames({
        partySize: 4,
        companionNames: ['', 'Rui', '', 'Removed'],
      }),
    ).toEqual(['', 'Rui']);
  });
});
