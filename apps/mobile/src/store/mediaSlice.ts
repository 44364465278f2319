import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredFile } from '../services';

interface MediaState {
  sizeByFileName: Record<string, number | undefined>;
  percentByLessonId: Record<string, number | undefined>;
}

const initialState: MediaState = { sizeByFileName: {}, percentByLessonId: {} };

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    storedFilesChanged(state, { payload: files }: PayloadAction<StoredFile[]>) {
      state.sizeByFileName = Object.fromEntries(files.map((file) => [file.name, file.sizeBytes]));
    },
    downloadProgressed(
      state,
      { payload }: PayloadAction<{ lessonId: string; fraction: number | null }>,
    ) {
      if (payload.fraction === null) delete state.percentByLessonId[payload.lessonId];
      else state.percentByLessonId[payload.lessonId] = Math.floor(payload.fraction * 100);
    },
  },
});

export const { storedFilesChanged, downloadProgressed } = mediaSlice.actions;
