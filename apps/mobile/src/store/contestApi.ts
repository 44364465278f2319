import type { ContestReview } from '../domain/types';
import { onlineApi } from './onlineApi';

export const { useGetContestReviewQuery } = onlineApi.injectEndpoints({
  endpoints: (build) => ({
    getContestReview: build.query<ContestReview, { contestId: string; childId: string }>({
      query:
        ({ contestId, childId }) =>
        (http) =>
          http.GET('/contests/{id}/review', {
            params: { path: { id: contestId }, query: { childId } },
          }),
    }),
  }),
});
