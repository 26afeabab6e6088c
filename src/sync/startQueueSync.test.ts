import {RefusalError} from '@foyer/domain/refusals';
import {createStore} from '../store/createStore';
import {networkChanged} from '../store/networkSlice';
import {startQueueSync} from './startQueueSync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startQueue(items) {
  const store = createStore();
  const requests = [];
  const refusedItems = [];
  const stop = startQueueSync(store, {
    selectFirstItem: () => items[0],
    sendItem: item =>
      new Promise((resolve, reject) => requests.push({item, resolve, reject})),
    onSent: () => items.shift(),
    onRefused: () => refusedItems.push(items.shift()),
  });
  const getSentItems = () => requests.map(({item}) => item);
  return {store, requests, refusedItems, getSentItems, stop};
}

it('sends no second request for an item when the network returns during the first', async () => {
  const {store, requests, getSentItems} = startQueue(['first', 'second']);

  store.dispatch(networkChanged(false));
  store.dispatch(networkChanged(true));
  requests[0].resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentItems()).toEqual(['first', 'second']);
});

it('keeps an item through ten transient failures', async () => {
  const {requests, getSentItems} = startQueue(['first', 'second']);

  for (let index = 0; index < 10; index++) {
    requests[index].reject(new RefusalError('timeout'));
    await jest.advanceTimersByTimeAsync(30_000);
  }

  expect(getSentItems()).toEqual(Array(11).fill('first'));
});

it('continues with the next item after a refusal', async () => {
  const {requests, refusedItems, getSentItems} = startQueue([
    'first',
    'second',
  ]);

  requests[0].reject(new RefusalError('seat_taken'));
  await jest.advanceTimersByTimeAsync(0);

  expect(refusedItems).toEqual(['first']);
  expect(getSentItems()).toEqual(['first', 'second']);
});

it('ignores a response that arrives after it has stopped', async () => {
  const {requests, refusedItems, getSentItems, stop} = startQueue([
    'first',
    'second',
  ]);

  stop();
  requests[0].reject(new RefusalError('permission_denied'));
  await jest.advanceTimersByTimeAsync(0);

  expect(refusedItems).toEqual([]);
  expect(getSentItems()).toEqual(['first']);
});
