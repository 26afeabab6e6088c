import type {OperationInput} from '@foyer/domain/operations';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type UnsentMessage = OperationInput<'sendMessage'> & {
  /** The user text of a permanent refusal. The message then waits for a retry or a discard. */
  errorMessage: string | null;
};

const initialState: UnsentMessage[] = [];

export const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState,
  reducers: {
    messageQueued(state, {payload}: PayloadAction<UnsentMessage>) {
      state.push(payload);
    },
    messageErrorSet(
      state,
      {
        payload,
      }: PayloadAction<Pick<UnsentMessage, 'requestId' | 'errorMessage'>>,
    ) {
      return state.map(message =>
        message.requestId === payload.requestId
          ? {...message, ...payload}
          : message,
      );
    },
    messageDequeued(state, {payload: requestId}: PayloadAction<string>) {
      return state.filter(message => message.requestId !== requestId);
    },
  },
});

export const {messageQueued, messageErrorSet, messageDequeued} =
  unsentMessagesSlice.actions;
