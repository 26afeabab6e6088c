import {
  combineSlices,
  configureStore,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {checkInQueueSlice} from './checkInQueueSlice';
import {clockSlice} from './clockSlice';
import {eventsSlice} from './eventsSlice';
import {networkSlice} from './networkSlice';
import {rostersSlice} from './rostersSlice';
import {seatingQueueSlice} from './seatingQueueSlice';
import {seatingSyncSlice} from './seatingSyncSlice';
import {sessionEnded, sessionSlice} from './sessionSlice';
import {storageSlice} from './storageSlice';
import {ticketsSlice} from './ticketsSlice';
import {unsentMessagesSlice} from './unsentMessagesSlice';

const combinedReducer = combineSlices(
  checkInQueueSlice,
  clockSlice,
  eventsSlice,
  networkSlice,
  rostersSlice,
  seatingQueueSlice,
  seatingSyncSlice,
  sessionSlice,
  storageSlice,
  ticketsSlice,
  unsentMessagesSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const slicesRestored =
  createAction<Partial<RootState>>('slicesRestored');

function reduceRoot(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && slicesRestored.match(action)) {
    return {...state, ...action.payload};
  }
  // Nothing of an account stays in memory after its session ends.
  return combinedReducer(
    sessionEnded.match(action) ? {network: state?.network} : state,
    action,
  );
}

export function createStore() {
  return configureStore({
    reducer: reduceRoot,
    // Both development checks traverse every cached guest on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
  });
}

export type AppStore = ReturnType<typeof createStore>;
