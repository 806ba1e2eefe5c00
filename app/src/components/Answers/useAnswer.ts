import {useFocusEffect} from '@react-navigation/native';
import {can} from '@wfs/domain';
import {useCallback, useMemo} from 'react';
import {answersApi, type Question} from '../../features/answers/answersApi';
import type {ApiError} from '../../features/api/http';
import {
  usePullToRefresh,
  type PullToRefresh,
} from '../../hooks/usePullToRefresh';
import {useSession} from '../../hooks/useSession';
import {useDispatcher, useSelect} from '../../store/hooks';

const REFRESH_MS = 30_000;
const RETRY_MS = 5_000;

const whileInView = ({error}: {error?: unknown}): number =>
  error ? RETRY_MS : REFRESH_MS;

export interface Answer<Reply> extends PullToRefresh {
  /** From the server, or else as the phone kept it. */
  pages: Reply[] | undefined;
  updatedAt: number | undefined;
  /** Why the last refresh failed. */
  error: ApiError | undefined;
  /** What shows is old, and the server is being asked. */
  updating: boolean;
  loadMore(): void;
}

/** Gives the last answer at once, and keeps it current while the screen is in view. */
export function useAnswer<Reply>({request, under}: Question): Answer<Reply> {
  const dispatch = useDispatcher();
  const {user} = useSession();
  const kept = useSelect(state => state.answers[request.path]);
  const question = useMemo(
    () => ({request, under: under.filter(permission => can(user, permission))}),
    [request, under, user],
  );
  const query = answersApi.useAnswerInfiniteQuery(question, {
    // Leaves out `isFetching`, so that asking again redraws nothing.
    selectFromResult: result => {
      const {currentData, error, isFetching, startedTimeStamp = 0} = result;
      const updatedAt = currentData ? result.fulfilledTimeStamp : kept?.at;
      return {
        fetched: currentData?.pages,
        error,
        updatedAt,
        updating:
          isFetching && startedTimeStamp - (updatedAt ?? 0) > 2 * REFRESH_MS,
        canLoadMore: result.hasNextPage && !isFetching,
      };
    },
  });

  useFocusEffect(
    useCallback(
      () =>
        dispatch(
          answersApi.endpoints.answer.initiate(question, {
            forceRefetch: true,
            subscriptionOptions: {pollingInterval: whileInView},
          }),
        ).unsubscribe,
      [dispatch, question],
    ),
  );

  const pages = useMemo(
    () => query.fetched ?? (kept && [kept.reply]),
    [query.fetched, kept],
  );
  return {
    pages: pages as Reply[] | undefined,
    updatedAt: query.updatedAt,
    error: query.error as ApiError | undefined,
    updating: query.updating,
    loadMore: () => query.canLoadMore && query.fetchNextPage(),
    ...usePullToRefresh(query.refetch),
  };
}
