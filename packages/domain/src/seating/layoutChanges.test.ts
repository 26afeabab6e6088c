import {applyLayoutChanges} from './layoutChanges';

const CONTEXT = {eventId: 'event', guests: new Map()};

it.each([
  ['tables', 1500, 'addTable', {shape: 'row', seatCount: 1, seats: [null]}],
  ['landmarks', 50, 'addLandmark', {type: 'other', width: 40, height: 40}],
])('limits the %s of a plan to %i', (listName, limit, type, form) => {
  const buildItem = index => ({
    ...form,
    id: `item${index}`,
    label: `Item ${index}`,
    x: index * 200,
    y: 0,
    rotation: 0,
  });
  const addItem = (plan, index) =>
    applyLayoutChanges(
      plan,
      [{type, id: `item${index}`, fields: buildItem(index)}],
      CONTEXT,
    );
  const items = Array.from({length: limit - 1}, (_, index) => buildItem(index));

  const fullPlan = addItem(
    {tables: [], landmarks: [], [listName]: items},
    limit - 1,
  );

  expect(fullPlan[listName]).toHaveLength(limit);
  expect(() => addItem(fullPlan, limit)).toThrow('reason=plan_limit_reached');
});
