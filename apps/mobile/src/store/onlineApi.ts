import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiCall } from '../api/apiClient';
import { getErrorCode, type ErrorCode } from '../api/errors';
import type { Dependencies } from './dependencies';

interface QueryError {
  code: ErrorCode;
}

export interface QueryStatus {
  error?: QueryError | SerializedError;
  isFetching?: boolean;
}

/** Why the last request of a query or mutation failed. Undefined while it is being repeated. */
export function getQueryErrorCode({ error, isFetching }: QueryStatus): ErrorCode | undefined {
  if (!error || isFetching) return undefined;
  return 'message' in error ? 'unknown' : (error as QueryError).code;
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
