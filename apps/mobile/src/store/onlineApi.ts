import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiCall } from '../api/apiClient';
import { getErrorCode, type ErrorCode } from '../api/errors';
import type { Dependencies } from './dependencies';

export interface QueryError {
  code: ErrorCode;
}

const baseQuery: BaseQueryFn<ApiCall<unknown>, unknown, QueryError> = async (call, { extra }) => {
  try {
    return { data: (await (extra as Dependencies).api.request(call)) ?? null };
  } catch (error) {
    return { error: { code: getErrorCode(error) } };
  }
};

/** Data that needs a connection and is not stored. Each area injects its own endpoints. */
export const onlineApi = createApi({
  reducerPath: 'online',
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});
