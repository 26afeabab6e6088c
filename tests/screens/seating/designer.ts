import {getPlanBounds, getSeatPositions} from '@foyer/domain/seating';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {fitCamera} from '../../../src/screens/Seating/canvas/camera';
import {PLAN_MARGIN} from '../../../src/screens/Seating/editing/useLayoutActions';
import {TOOLBAR_HEIGHT} from '../../../src/screens/Seating/Toolbar';
import {renderApp} from '../../support/renderApp';

const VIEWPORT = {x: 0, y: 0, width: 390, height: 520};

export const DRAWER_POINT = {x: 200, y: 600};

export function expectSeat(fixture, guest, expected) {
  return waitFor(async () =>
    expect(await fixture.readSeat(guest)).toBe(expected),
  );
}

const buildPointerEvent = ({x, y}) => ({
  x,
  y,
  absoluteX: x,
  absoluteY: y,
  numberOfPointers: 1,
});

/** Drags with the gesture that has `testId`, between two viewport points. */
export function fireDrag(testId, start, end) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      {state: State.BEGAN, ...buildPointerEvent(start)},
      {state: State.ACTIVE, ...buildPointerEvent(start)},
      {state: State.ACTIVE, ...buildPointerEvent(end)},
      {state: State.END, ...buildPointerEvent(end)},
    ]),
  );
}

export function fireTap(point) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('plan-tap'), [
      buildPointerEvent(point),
      buildPointerEvent(point),
      buildPointerEvent(point),
    ]),
  );
}

/** Opens the designer on a plan of `tables`. The helpers return points of the viewport. */
export async function openDesigner(backend, {host, event, tables}) {
  const app = await renderApp(backend, {
    user: host,
    route: 'Seating',
    params: {eventId: event.id},
  });
  fireEvent(await screen.findByTestId('plan-viewport'), 'layout', {
    nativeEvent: {layout: VIEWPORT},
  });
  const camera = fitCamera(
    getPlanBounds({tables, landmarks: []}, PLAN_MARGIN),
    {...VIEWPORT, height: VIEWPORT.height - TOOLBAR_HEIGHT},
  );
  const getPoint = ({x, y}) => ({
    x: camera.x + x * camera.scale,
    y: camera.y + y * camera.scale,
  });
  const getSeatPoint = (table, seatNumber) =>
    getPoint(getSeatPositions(table)[seatNumber - 1]);
  async function dragFromDrawer(guest, table, seatNumber) {
    await screen.findByTestId(`guest-grip-${guest.id}`);
    await fireDrag(
      `guest-grip-${guest.id}`,
      DRAWER_POINT,
      getSeatPoint(table, seatNumber),
    );
  }
  return {app, getPoint, getSeatPoint, dragFromDrawer};
}
