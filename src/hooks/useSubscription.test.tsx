import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {ServicesContext} from '../services';
import {createStore} from '../store/createStore';
import {useSubscription} from './useSubscription';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderStaleSubscription() {
  const store = createStore();
  const services = {backend: {}};
  const subscribe = jest.fn(() => () => {});
  const {result} = renderHook(() => useSubscription(subscribe), {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  const [[, observer]] = subscribe.mock.calls;
  act(() => observer.onStale());
  return {result, observer};
}

it('reports offline only after 3 s without a server snapshot', () => {
  const {result} = renderStaleSubscription();
  expect(result.current).toEqual({status: 'loading'});

  act(() => jest.advanceTimersByTime(3000));

  expect(result.current).toEqual({status: 'offline'});
});

it('keeps data that follows a stale snapshot', () => {
  const {result, observer} = renderStaleSubscription();

  act(() => observer.onData('threads'));
  act(() => jest.advanceTimersByTime(3000));

  expect(result.current).toEqual({status: 'ready', data: 'threads'});
});
