import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ProfileState {
  activeChildId: string | null;
  isParentGateOpen: boolean;
}

const initialState: ProfileState = { activeChildId: null, isParentGateOpen: false };

/** Who is holding the phone. It is not persisted, so each launch starts at the profile picker. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    childSelected(state, { payload }: PayloadAction<string | null>) {
      state.activeChildId = payload;
    },
    parentGateOpened(state) {
      state.isParentGateOpen = true;
    },
    parentGateLocked(state) {
      state.isParentGateOpen = false;
    },
    profileReset: () => initialState,
  },
});

export const { childSelected, parentGateOpened, parentGateLocked, profileReset } =
  profileSlice.actions;
