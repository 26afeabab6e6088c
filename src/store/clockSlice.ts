import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {
    /** Server time minus this phone's time, as last measured. */
    offsetMs: 0,
  },
  reducers: {
    clockOffsetMeasured(state, {payload}: PayloadAction<number>) {
      state.offsetMs = payload;
    },
  },
  selectors: {
    selectClockOffsetMs: state => state.offsetMs,
  },
});

export const {clockOffsetMeasured} = clockSlice.actions;
export const {selectClockOffsetMs} = clockSlice.selectors;

export function getCorrectedTime(
  state: Parameters<typeof selectClockOffsetMs>[0],
): number {
  return Date.now() + selectClockOffsetMs(state);
}
