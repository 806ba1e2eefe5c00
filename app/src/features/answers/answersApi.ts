import type {Page, Permission} from '@wfs/domain';
import type {ApiRequest} from '../api/http';
import {serverApi} from '../api/serverApi';

/** A read whose last answer stays on the phone. */
export interface Question {
  request: ApiRequest;
  /** The permissions that decide what the answer holds. */
  under: Permission[];
}

export function isPage(reply: object): reply is Page<{id: string}> {
  return 'items' in reply;
}

export const answersApi = serverApi.injectEndpoints({
  endpoints: build => ({
    /** An answer that is no list has one page. */
    answer: build.infiniteQuery<object, Question, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: reply => (isPage(reply) ? reply.next : null),
      },
      query: ({queryArg: {request}, pageParam}) => ({
        ...request,
        query: {...request.query, cursor: pageParam},
      }),
      providesTags: ['Live'],
      // What was fetched under a lost permission must not linger.
      keepUnusedDataFor: 0,
    }),
  }),
});
