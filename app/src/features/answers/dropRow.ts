import type {AppThunk} from '../state';
import {answersApi, isPage, type Question} from './answersApi';
import {answersKept} from './answersSlice';

/** Takes a row off a list at once, in case the connection does not last until the next refresh. */
export const dropRow =
  (question: Question, id: string): AppThunk =>
  (dispatch, getState) => {
    const without = (reply: object): object =>
      isPage(reply)
        ? {...reply, items: reply.items.filter(row => row.id !== id)}
        : reply;

    const {path} = question.request;
    const kept = getState().answers[path];
    if (kept) {
      dispatch(answersKept({[path]: {...kept, reply: without(kept.reply)}}));
    }
    dispatch(
      answersApi.util.updateQueryData('answer', question, answer => {
        answer.pages = answer.pages.map(without);
      }),
    );
    // A refresh that is already under way would bring the row back.
    dispatch(answersApi.util.invalidateTags(['Live']));
  };
