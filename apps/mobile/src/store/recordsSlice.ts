import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SNAPSHOT_TABLE_NAMES, type Snapshot } from '../database/localData';
import type { RecordChange } from '../database/repository';

const initialState = Object.fromEntries(SNAPSHOT_TABLE_NAMES.map((name) => [name, {}])) as Snapshot;

/** A mirror of SQLite. Only committed transactions change it. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    snapshotLoaded: (_, { payload }: PayloadAction<Snapshot>) => payload,
    recordsChanged(state, { payload: changes }: PayloadAction<RecordChange[]>) {
      for (const { table, scope, key, record } of changes) {
        if (table === 'lessons') continue;
        const records: Record<string, unknown> = (state[table][scope] ??= {});
        if (record === undefined) delete records[key];
        else records[key] = record;
      }
    },
  },
});

export const { snapshotLoaded, recordsChanged } = recordsSlice.actions;
