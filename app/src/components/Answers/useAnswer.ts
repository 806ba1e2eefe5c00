import {useIsFocused} from '@react-navigation/native';
import {can} from '@wfs/domain';
import {useEffect, useMemo} from 'react';
import {answersApi, type Question} from '../../features/answers/answersApi';
import type {ApiError} from '../../features/api/http';
import {
  usePullToRefresh,
  type PullToRefresh,
} from '../../hooks/usePullToRefresh';
import {useSession} from '../../hooks/useSession';
import {useSelect} from '../../store/hooks';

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
  const {user} = useSession();
  const inView = useIsFocused();
  const kept = useSelect(state => state.answers[request.path]);
  const query = answersApi.useAnswerInfiniteQuery(
    {request, under: under.filter(permission => can(user, permission))},
    {pollingInterval: inView ? whileInView : 0},
  );
  const {currentData, isFetching, refetch} = query;

  useEffect(() => {
    if (inView) {
      refetch();
    }
  }, [inView, refetch]);

  const pages = useMemo(
    () => currentData?.pages ?? (kept && [kept.reply]),
    [currentData, kept],
  );
  const updatedAt = currentData ? query.fulfilledTimeStamp : kept?.at;
  return {
    pages: pages as Reply[] | undefined,
    updatedAt,
    error: query.error as ApiError | undefined,
    updating:
      isFetching &&
      (query.startedTimeStamp ?? 0) - (updatedAt ?? 0) > 2 * REFRESH_MS,
    loadMore: () => query.hasNextPage && !isFetching && query.fetchNextPage(),
    ...usePullToRefresh(refetch),
  };
}
