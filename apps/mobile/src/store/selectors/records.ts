import { weakMapMemoize } from '@reduxjs/toolkit';
import type { SnapshotTableName } from '../../database/localData';
import { NO_SCOPE, SINGLETON_KEY, type RecordTypes } from '../../database/tables';
import type { RootState } from '../store';

const NO_RECORDS = {};

const listValues = weakMapMemoize((records: object) => Object.values(records));

/** The records of one child, or of a table without scope. The array changes only when they do. */
export function selectRecords<Name extends SnapshotTableName>(
  state: RootState,
  table: Name,
  scope: string = NO_SCOPE,
): readonly RecordTypes[Name][] {
  return listValues(state.records[table][scope] ?? NO_RECORDS);
}

export function selectRecord<Name extends SnapshotTableName>(
  state: RootState,
  table: Name,
  key: string = SINGLETON_KEY,
  scope: string = NO_SCOPE,
): RecordTypes[Name] | undefined {
  return state.records[table][scope]?.[key] as RecordTypes[Name] | undefined;
}
