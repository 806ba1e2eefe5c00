import type {Permission} from '@wfs/domain';
import {profileChanged} from '../auth/accountSlice';
import {selectCan} from '../auth/profile';
import type {SessionScope} from '../session/scope';
import type {Shelf} from '../storage/mirror';
import {answersApi} from './answersApi';
import {answerForgotten, answersKept, type KeptAnswer} from './answersSlice';
import {keptPart} from './keptPart';

export const answersShelf: Shelf<KeptAnswer> = {
  name: 'answers',
  select: state => state.answers,
  restored: answersKept,
  accepts: ({reply, under}) => Boolean(reply) && Array.isArray(under),
};

/** Keeps each answer for as long as the user holds the permissions that it came under. */
export function keepAnswers(scope: SessionScope): void {
  const {dispatch, getState} = scope;

  const holdsAll = (permissions: Permission[]): boolean =>
    permissions.every(permission => selectCan(getState(), permission));

  function forgetForbidden(): void {
    for (const [path, {under}] of Object.entries(getState().answers)) {
      if (!holdsAll(under)) {
        dispatch(answerForgotten(path));
      }
    }
  }

  forgetForbidden();
  scope.on(profileChanged.match, forgetForbidden);
  scope.on(answersApi.endpoints.answer.matchFulfilled, ({payload, meta}) => {
    const {request, under} = meta.arg.originalArgs;
    const reply = keptPart(payload.pages);
    if (reply && holdsAll(under)) {
      dispatch(answersKept({[request.path]: {reply, under, at: Date.now()}}));
    }
  });
}
