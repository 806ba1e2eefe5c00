import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {Dispatcher} from '../state';
import {callServer} from './callServer';
import type {ApiError, ApiRequest} from './http';

const viaSession: BaseQueryFn<ApiRequest, unknown, ApiError> = (
  request,
  {dispatch},
) => (dispatch as Dispatcher)(callServer(request));

/** Each domain injects its endpoints. Those tagged `Live` refetch on waking and reconnecting. */
export const serverApi = createApi({
  reducerPath: 'api',
  baseQuery: viaSession,
  tagTypes: ['Live'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
