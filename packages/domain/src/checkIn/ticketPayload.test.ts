import fc from 'fast-check';
import {buildTicketPayload, parseTicketPayload} from '.';

const OPTIONS = {seed: 3, numRuns: 2000};

it('builds the payload of the spec', () => {
  expect(buildTicketPayload('event1', '9f86d081')).toBe('EVT:event1:9f86d081');
});

it('accepts the trailing newline that some QR generators add', () => {
  expect(parseTicketPayload('EVT:event1:9f86d081\n')).toEqual({
    eventId: 'event1',
    ticketCode: '9f86d081',
  });
});

it.each([
  '',
  'EVT::',
  'EVT:event1',
  'EVT:a:b:c',
  'evt:a:b',
  'EVT:a:../b',
  'EVT:a:b\nEVT:c:d',
  'https://example.test/r/k7Qm2xW9pL',
  `EVT:a:${'b'.repeat(65)}`,
])('refuses %j', content => {
  expect(parseTicketPayload(content)).toBeNull();
});

it('parses every payload that it builds', () => {
  const part = fc.stringMatching(/^[\w-]{1,64}$/);
  fc.assert(
    fc.property(part, part, (eventId, ticketCode) => {
      expect(
        parseTicketPayload(buildTicketPayload(eventId, ticketCode)),
      ).toEqual({eventId, ticketCode});
    }),
    OPTIONS,
  );
});

it('returns null or two single path segments for any content', () => {
  const fragment = fc.oneof(
    fc.constantFrom('EVT', 'EVT:', 'EVT:a:', ':', '/', '.', ' ', '\n', 'a1'),
    fc.string({unit: 'binary'}),
  );
  fc.assert(
    fc.property(fc.array(fragment, {maxLength: 5}), fragments => {
      const content = fragments.join('');
      const payload = parseTicketPayload(content);
      return (
        payload === null ||
        (buildTicketPayload(payload.eventId, payload.ticketCode) ===
          content.trim() &&
          !/[/.:\s]/.test(payload.eventId + payload.ticketCode))
      );
    }),
    OPTIONS,
  );
});
