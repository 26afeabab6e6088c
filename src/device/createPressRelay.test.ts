import {createPressRelay} from './createPressRelay';

it('delivers a press from before the subscription to the first listener only', () => {
  const relay = createPressRelay();
  const firstListener = jest.fn();
  const secondListener = jest.fn();

  relay.report('n1', {eventId: 'e1'});
  relay.subscribe(firstListener);
  relay.subscribe(secondListener);

  expect(firstListener.mock.calls).toEqual([[{eventId: 'e1'}]]);
  expect(secondListener).not.toHaveBeenCalled();
});

it('delivers a press that two sources report once', () => {
  const relay = createPressRelay();
  const listener = jest.fn();
  relay.subscribe(listener);

  relay.report('n1', {eventId: 'e1'});
  relay.report('n1', {eventId: 'e1'});
  relay.report('n2', {eventId: 'e2'});

  expect(listener.mock.calls).toEqual([[{eventId: 'e1'}], [{eventId: 'e2'}]]);
});
