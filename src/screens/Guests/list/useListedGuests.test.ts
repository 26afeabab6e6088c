import {act, renderHook} from '@testing-library/react-native';
import {useListedGuests} from './useListedGuests';

const MATCHES = ['Ana', 'Anders', 'Anna', 'Anton', 'Anya'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function typeInListOfHeight(height) {
  const {result, rerender} = renderHook(
    query => useListedGuests(MATCHES, query),
    {initialProps: ''},
  );
  act(() => result.current.handleListLayout({nativeEvent: {layout: {height}}}));
  rerender('an');
  return result;
}

it('lists the matches that fill the list, a partly visible row included, during typing', () => {
  const result = typeInListOfHeight(160);

  expect(result.current.listedGuests).toEqual(['Ana', 'Anders', 'Anna']);
});

it('lists every match after typing stops', () => {
  const result = typeInListOfHeight(160);

  act(() => jest.advanceTimersByTime(300));

  expect(result.current.listedGuests).toEqual(MATCHES);
});
