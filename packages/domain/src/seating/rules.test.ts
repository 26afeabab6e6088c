import {assertRuleFits, buildProposal, createSeatingRule} from '.';

const buildRules = length =>
  Array.from({length}, (_, index) =>
    createSeatingRule('apart', 'ana', `guest${index}`),
  );

it('accepts the 2,000th rule', () => {
  expect(() =>
    assertRuleFits(buildRules(1999), createSeatingRule('apart', 'ana', 'kofi')),
  ).not.toThrow();
});

it('refuses the 2,001st rule', () => {
  expect(() =>
    assertRuleFits(buildRules(2000), createSeatingRule('apart', 'ana', 'kofi')),
  ).toThrow('seating_rule_limit_reached');
});

it('accepts a replacement rule at the limit', () => {
  expect(() =>
    assertRuleFits(
      buildRules(2000),
      createSeatingRule('together', 'guest0', 'ana'),
    ),
  ).not.toThrow();
});

it('refuses to build a proposal from 2,001 rules', () => {
  expect(() =>
    buildProposal({tables: [], guests: [], rules: buildRules(2001)}, 1),
  ).toThrow('seating_rule_limit_reached');
});
