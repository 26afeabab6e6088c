import {signUpSchema} from '../accounts';
import {fileNameSchema} from '../files';
import {DAY_MS} from '../time';
import {operations} from '.';

const buildText = length => 'a'.repeat(length);
const buildList = (length, buildItem) =>
  Array.from({length}, (_, index) => buildItem(`item${index}`));
const buildIds = length => buildList(length, id => id);

const parseInput = (name, input) =>
  operations[name].input.safeParse({
    eventId: 'event',
    requestId: 'request',
    ...input,
  });

const parseEvent = fields =>
  parseInput('createEvent', {
    details: {
      title: 'Seminar',
      occasionType: 'seminar',
      startAt: 0,
      endAt: 1,
      timeZone: 'UTC',
      venueName: '',
      venueAddress: null,
      hostedBy: null,
      description: '',
      capacity: null,
      registrationOpen: true,
      ...fields,
    },
  });

const parseRegistration = fields =>
  parseInput('registerGuest', {
    slug: 'slug',
    name: 'Ana',
    email: 'ana@example.test',
    ...fields,
  });

const buildQuestion = fields => ({
  id: 'meal',
  label: 'Meal',
  type: 'text',
  choices: [],
  isRequired: false,
  scope: 'party',
  ...fields,
});
const parseQuestions = questions =>
  parseInput('updateEventOptions', {questions});
const parseQuestion = fields => parseQuestions([buildQuestion(fields)]);

const parseItemUpdate = (type, fields) =>
  parseInput('changeLayout', {changes: [{type, id: 'item', fields}]});

// The rows of the input table in docs/limits.md that a schema enforces.
it.each([
  ['title length', 120, size => parseEvent({title: buildText(size)})],
  ['"hosted by" length', 120, size => parseEvent({hostedBy: buildText(size)})],
  ['venue name length', 120, size => parseEvent({venueName: buildText(size)})],
  [
    'venue address length',
    300,
    size => parseEvent({venueAddress: buildText(size)}),
  ],
  [
    'description length',
    5000,
    size => parseEvent({description: buildText(size)}),
  ],
  ['duration in days', 366, size => parseEvent({endAt: size * DAY_MS})],
  [
    'end year',
    2099,
    year =>
      parseEvent({startAt: Date.UTC(year, 5, 1), endAt: Date.UTC(year, 5, 2)}),
  ],
  ['capacity', 10_000, capacity => parseEvent({capacity})],
  ['name length', 120, size => parseRegistration({name: buildText(size)})],
  [
    'email length',
    254,
    size => parseRegistration({email: '@example.test'.padStart(size, 'a')}),
  ],
  ['phone length', 40, size => parseRegistration({phone: '1'.repeat(size)})],
  ['party size', 10, partySize => parseRegistration({partySize})],
  [
    'companion count',
    9,
    size => parseRegistration({companionNames: buildIds(size)}),
  ],
  [
    'companion name length',
    120,
    size => parseRegistration({companionNames: [buildText(size)]}),
  ],
  [
    'answer length',
    200,
    size => parseRegistration({answers: {meal: [buildText(size)]}}),
  ],
  [
    'note length',
    1000,
    size =>
      parseInput('addGuest', {details: {name: 'Ana', note: buildText(size)}}),
  ],
  [
    'password length',
    256,
    size => signUpSchema.shape.password.safeParse(buildText(size)),
  ],
  ['file name length', 120, size => fileNameSchema.safeParse(buildText(size))],
  [
    'question count',
    10,
    size => parseQuestions(buildList(size, id => buildQuestion({id}))),
  ],
  ['question length', 120, size => parseQuestion({label: buildText(size)})],
  [
    'choice count',
    12,
    size => parseQuestion({choices: buildList(size, id => ({id, label: id}))}),
  ],
  [
    'choice length',
    60,
    size => parseQuestion({choices: [{id: 'fish', label: buildText(size)}]}),
  ],
  [
    'announcement length',
    2000,
    size =>
      parseInput('sendAnnouncement', {
        audience: {type: 'everyone'},
        body: buildText(size),
      }),
  ],
  [
    'imported row count',
    2000,
    size =>
      parseInput('importGuests', {
        rows: buildList(size, name => ({name})),
        allowMissingContact: true,
      }),
  ],
  [
    'deleted guest count',
    2000,
    size => parseInput('deleteGuests', {guestIds: buildIds(size)}),
  ],
  [
    'unseated guest count',
    10_000,
    size => parseInput('unseatGuests', {guestIds: buildIds(size)}),
  ],
  [
    'reminded guest count',
    10_000,
    size => parseInput('sendArrivalReminders', {guestIds: buildIds(size)}),
  ],
  [
    'exported question count',
    100,
    size =>
      parseInput('exportGuests', {fields: [], questionIds: buildIds(size)}),
  ],
  [
    'layout change count',
    200,
    size =>
      parseInput('changeLayout', {
        changes: buildList(size, id => ({type: 'deleteItem', id})),
      }),
  ],
  ['seat count', 20, seatCount => parseItemUpdate('updateTable', {seatCount})],
  [
    'table label length',
    40,
    size => parseItemUpdate('updateTable', {label: buildText(size)}),
  ],
  ['coordinate', 20_000, x => parseItemUpdate('updateTable', {x})],
  ['landmark width', 800, width => parseItemUpdate('updateLandmark', {width})],
])('limits the %s to %i', (_name, limit, parseAtSize) => {
  expect(parseAtSize(limit).error).toBeUndefined();
  expect(parseAtSize(limit + 1).success).toBe(false);
});

it('refuses a password of 7 characters and accepts one of 8', () => {
  expect(signUpSchema.shape.password.safeParse(buildText(7)).success).toBe(
    false,
  );
  expect(signUpSchema.shape.password.safeParse(buildText(8)).success).toBe(
    true,
  );
});
