import { createContext, useCallback, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorCode } from '../api/errors';
import { getMediaFileName } from '../domain/media';
import type { MediaFile } from '../domain/types';
import type { Dependencies } from './dependencies';
import { selectHasFile } from './selectors/downloads';
import { noticeRaised } from './statusSlice';
import type { AppDispatch, AppThunk, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}

type ThunkOutcome<Result> = { isOk: true; result: Result } | { isOk: false };

/** Returns a dispatch function that never rejects: it shows a failure as a translated message. */
export function useRunThunk(): <Result>(thunk: AppThunk<Result>) => Promise<ThunkOutcome<Result>> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (thunk) => {
      try {
        return { isOk: true, result: await dispatch(thunk) };
      } catch (error) {
        dispatch(noticeRaised(getErrorCode(error)));
        return { isOk: false };
      }
    },
    [dispatch],
  );
}

export interface MediaSource {
  uri: string;
  cacheKey: string;
  isStored: boolean;
}

/** The downloaded copy of `file` if there is one, and otherwise its signed URL. */
export function useMediaSource(file: MediaFile): MediaSource {
  const { services, api } = useDependencies();
  const name = getMediaFileName(file);
  const isStored = useAppSelector((state) => selectHasFile(state, name));
  const uri = isStored ? services.fileStore.getUri(name) : api.resolveUrl(file.url);
  return { uri, cacheKey: file.sha256, isStored };
}
