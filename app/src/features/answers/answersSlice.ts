import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Permission} from '@wfs/domain';

export interface KeptAnswer {
  reply: object;
  at: number;
  /** The permissions without which the server would have told less. */
  under: Permission[];
}

/** The last answer from each path. The paths are a fixed few, and none holds an id. */
type Answers = Record<string, KeptAnswer>;

export const answersSlice = createSlice({
  name: 'answers',
  initialState: {} as Answers,
  reducers: {
    answersKept: (state, {payload}: PayloadAction<Answers>) => ({
      ...state,
      ...payload,
    }),
    answerForgotten(state, {payload: path}: PayloadAction<string>) {
      delete state[path];
    },
  },
});

export const {answersKept, answerForgotten} = answersSlice.actions;
