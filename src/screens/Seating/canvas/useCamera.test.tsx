import {renderHook} from '@testing-library/react-native';
import {useCamera} from './useCamera';

const BOUNDS = {x: 0, y: 0, width: 400, height: 400};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderCamera() {
  const {result} = renderHook(() => useCamera(() => BOUNDS));
  function setHeight(height) {
    result.current.handleLayout({nativeEvent: {layout: {width: 400, height}}});
    jest.advanceTimersByTime(1000);
  }
  setHeight(400);
  return {...result.current, setHeight};
}

it('fits the plan again when the viewport halves in height', () => {
  const {camera, setHeight} = renderCamera();

  setHeight(200);

  expect(camera.get()).toEqual({x: 100, y: 0, scale: 0.5});
});

it('leaves the plan still when the height changes by one bar', () => {
  const {camera, setHeight} = renderCamera();

  setHeight(448);

  expect(camera.get()).toEqual({x: 0, y: 0, scale: 1});
});

it('keeps the user’s pan when the viewport resizes', () => {
  const {camera, panBy, setHeight} = renderCamera();
  panBy(30, 0);

  setHeight(200);

  expect(camera.get()).toEqual({x: 30, y: 0, scale: 1});
});
