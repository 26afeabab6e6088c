import {operations} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import fc from 'fast-check';
import {setUpTestBackend} from '../support';
import {buildOperationCases} from './operationCases';
import {createScenario, expireRecentLogins} from './scenario';

const SEED = 20270110;
const RUNS_PER_OPERATION = Number(process.env.FUZZ_RUN_COUNT ?? 30);
const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[]]],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '.', '..', 'a/b', '__name__', '__proto__', 'constructor'],
  ...[
    '\0',
    '\ud800',
    '\r\nBcc: x@example.test',
    '王'.repeat(120),
    'a'.repeat(100_000),
  ],
];
const replacementValues = fc.oneof(
  {weight: 3, arbitrary: fc.constantFrom(...BOUNDARY_VALUES)},
  {weight: 1, arbitrary: fc.string({unit: 'binary'})},
  {weight: 1, arbitrary: fc.jsonValue({maxDepth: 2})},
);

const backend = setUpTestBackend({deliversNotifications: false});

let scenario;
beforeAll(async () => {
  scenario = await createScenario(backend);
});
beforeEach(() => expireRecentLogins(backend));

function listFieldPaths(value) {
  const children =
    typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...children.flatMap(([key, child]) =>
      listFieldPaths(child).map(path => [key, ...path]),
    ),
  ];
}

function replaceField(value, [key, ...rest], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : {...value};
  copy[key] = replaceField(value[key], rest, replacement);
  return copy;
}

async function expectResultOrRefusal(request) {
  const unexpectedError = await request.then(
    () => null,
    error => (error instanceof RefusalError ? null : error),
  );
  expect(unexpectedError).toBeNull();
}

it.each(Object.keys(operations))(
  '%s accepts or refuses any value in any field, without an internal error',
  async name => {
    const [allowedActors, input] = buildOperationCases(scenario)[name];
    const {call} = scenario.actors[allowedActors[0]];

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listFieldPaths(input)),
        replacementValues,
        (path, value) =>
          expectResultOrRefusal(call(name, replaceField(input, path, value))),
      ),
      {
        seed: SEED + Object.keys(operations).indexOf(name),
        numRuns: RUNS_PER_OPERATION,
      },
    );
  },
);

it('refuses any request that names no operation', async () => {
  const requests = fc.oneof(
    fc.jsonValue({maxDepth: 2}),
    fc.record({name: replacementValues, input: replacementValues}),
  );

  await fc.assert(
    fc.asyncProperty(requests, async data => {
      const response = await fetch(
        `${backend.settings.functionsUrl}/handleOperation`,
        {
          method: 'POST',
          headers: {'Content-Type': 'application/json'},
          body: JSON.stringify({data}),
        },
      );

      expect((await response.json()).error.status).toBe('INVALID_ARGUMENT');
    }),
    {seed: SEED},
  );
});
