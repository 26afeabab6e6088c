import {renderHook} from '@testing-library/react-native';
import {ThemeProvider} from '../../theme';
import {useSeatAppearances} from './useSeatAppearances';

it('fills a party’s seats with its category colour and leaves a free seat white', () => {
  const seating = {
    guestsById: new Map([['ana', {id: 'ana', name: 'Ana Ribeiro'}]]),
    getGuestColour: () => '#7C3AED',
  };
  const {result} = renderHook(
    () => useSeatAppearances(seating, new Set(), null),
    {wrapper: ThemeProvider},
  );

  expect(result.current({seats: ['ana', 'ana', null]})).toMatchObject([
    {fill: '#7C3AED', text: 'AR'},
    {fill: '#7C3AED', text: '+1'},
    {fill: '#FFFFFF', text: '3'},
  ]);
});
