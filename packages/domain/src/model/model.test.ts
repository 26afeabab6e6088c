import {buildSeatIndex, emailSchema, formatSeatLocation, idSchema} from '.';

it('trims and lower-cases an email', () => {
  expect(emailSchema.parse(' Ana.Lee@Example.test ')).toBe(
    'ana.lee@example.test',
  );
});

it.each(["o'neil+party@example.test", 'jörg@müller.example'])(
  'accepts the email %s',
  email => {
    expect(emailSchema.parse(email)).toBe(email);
  },
);

it.each([
  'priya@',
  'priya@example',
  'a@example.test, b@example.test',
  'a@example.test\nBcc: b@example.test',
  'a..b@example.test',
])('refuses the email %j', email => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});

it.each(['', 'a/b', '..', '__name__'])('refuses the ID %j', id => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

it('describes a party’s seats as ranges', () => {
  const seats = ['ana', 'ana', null, 'omar', 'ana'];

  const location = buildSeatIndex([{id: 'one', label: 'Table 3', seats}]).get(
    'ana',
  );

  expect(formatSeatLocation(location)).toBe('Table 3, seats 1–2, 5');
});
