import type { ClassContestReference } from '../domain/classroom';
import type { ClassResults, Language, Schemas, SchoolClass } from '../domain/types';
import { onlineApi } from './onlineApi';
import type { AppThunk } from './store';

const BYTE_ORDER_MARK = '\ufeff';

function getClassParams(classId: string): { params: { path: { id: string } } } {
  return { params: { path: { id: classId } } };
}

const taggedApi = onlineApi.enhanceEndpoints({ addTagTypes: ['Class', 'Member', 'Contest'] });

const teacherApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    listTopics: build.query<Schemas['TopicList'], void>({
      query: () => (http) => http.GET('/topics'),
    }),
    listClasses: build.query<Schemas['ClassList'], void>({
      query: () => (http) => http.GET('/classes'),
      providesTags: ['Class'],
    }),
    createClass: build.mutation<SchoolClass, Schemas['ClassInput']>({
      query: (body) => (http) => http.POST('/classes', { body }),
      invalidatesTags: ['Class'],
    }),
    renameClass: build.mutation<SchoolClass, { classId: string; name: string }>({
      query:
        ({ classId, name }) =>
        (http) =>
          http.PATCH('/classes/{id}', { ...getClassParams(classId), body: { name } }),
      invalidatesTags: ['Class'],
    }),
    regenerateClassCode: build.mutation<SchoolClass, string>({
      query: (classId) => (http) => http.POST('/classes/{id}/code', getClassParams(classId)),
      invalidatesTags: ['Class'],
    }),
    deleteClass: build.mutation<null, string>({
      query: (classId) => (http) => http.DELETE('/classes/{id}', getClassParams(classId)),
      invalidatesTags: ['Class'],
    }),
    listClassMembers: build.query<Schemas['ClassMemberList'], string>({
      query: (classId) => (http) => http.GET('/classes/{id}/members', getClassParams(classId)),
      providesTags: ['Member'],
    }),
    removeClassMember: build.mutation<null, { classId: string; childId: string }>({
      query:
        ({ classId, childId }) =>
        (http) =>
          http.DELETE('/classes/{id}/members/{childId}', {
            params: { path: { id: classId, childId } },
          }),
      invalidatesTags: ['Class', 'Member', 'Contest'],
    }),
    listClassContests: build.query<Schemas['ClassContestList'], string>({
      query: (classId) => (http) => http.GET('/classes/{id}/contests', getClassParams(classId)),
      providesTags: ['Contest'],
    }),
    scheduleContest: build.mutation<
      Schemas['ClassContest'],
      Schemas['WeeklyContestInput'] & { classId: string }
    >({
      query:
        ({ classId, ...body }) =>
        (http) =>
          http.POST('/classes/{id}/contests', { ...getClassParams(classId), body }),
      invalidatesTags: ['Contest'],
    }),
    cancelContest: build.mutation<null, ClassContestReference>({
      query:
        ({ classId, contestId }) =>
        (http) =>
          http.DELETE('/classes/{id}/contests/{contestId}', {
            params: { path: { id: classId, contestId } },
          }),
      invalidatesTags: ['Contest'],
    }),
    getClassResults: build.query<ClassResults, ClassContestReference>({
      query:
        ({ classId, contestId }) =>
        (http) =>
          http.GET('/classes/{id}/contests/{contestId}/results', {
            params: { path: { id: classId, contestId } },
          }),
      providesTags: ['Contest'],
    }),
  }),
});

export const {
  useCancelContestMutation,
  useCreateClassMutation,
  useDeleteClassMutation,
  useGetClassResultsQuery,
  useListClassContestsQuery,
  useListClassesQuery,
  useListClassMembersQuery,
  useListTopicsQuery,
  useRegenerateClassCodeMutation,
  useRemoveClassMemberMutation,
  useRenameClassMutation,
  useScheduleContestMutation,
} = teacherApi;

/** Refetches the classes, members, contests and results that are on screen. */
export function refreshClassData(): AppThunk {
  return async (dispatch) => {
    dispatch(teacherApi.util.invalidateTags(['Class', 'Member', 'Contest']));
    await Promise.all(dispatch(teacherApi.util.getRunningQueriesThunk()));
  };
}

export function exportClassResults(
  { classId, contestId }: ClassContestReference,
  language: Language,
  fileName: string,
): AppThunk {
  return async (_dispatch, _getState, { api, services }) => {
    const params = { path: { id: classId, contestId }, query: { language } };
    const csvText = await api.request((http) =>
      http.GET('/classes/{id}/contests/{contestId}/results.csv', { params, parseAs: 'text' }),
    );
    // Decoding a response can strip the mark, without which Excel garbles Devanagari.
    await services.sharing.shareCsv(fileName, csvText.replace(/^\ufeff?/, BYTE_ORDER_MARK));
  };
}
