import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Dependencies } from './dependencies';
import { mediaSlice } from './mediaSlice';
import { onlineApi } from './onlineApi';
import { profileSlice } from './profileSlice';
import { recordsSlice } from './recordsSlice';
import { statusSlice } from './statusSlice';

const reducer = combineSlices(recordsSlice, statusSlice, profileSlice, mediaSlice, onlineApi);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Dependencies,
  UnknownAction
>;

export function createAppStore(dependencies: Dependencies): AppStore {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse years of history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(onlineApi.middleware),
  });
}
