import {createSlice} from '@reduxjs/toolkit';

export const rostersSlice = createSlice({
  name: 'rosters',
  initialState: {},
  reducers: {},
});
