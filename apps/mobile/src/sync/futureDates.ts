import type { Repositories } from '../database/localData';
import { joinKey, TABLES } from '../database/tables';
import { toLocalDate } from '../domain/dates';
import type { OutboxRow } from '../domain/localRecords';
import { putAndEnqueue } from './outbox';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Whether the key of the row's record includes a date. */
export function isDatedRow({ kind }: OutboxRow): boolean {
  return kind === 'homeTasks' || kind === 'lampDates';
}

/**
 * Moves to today each queued task and lamp date whose date has not begun in any time zone. The
 * server cannot have stored such a record, and it merges with that of today, so no point is doubled.
 */
export async function correctFutureDates(
  tables: Repositories,
  serverTime: string,
  utcOffsetMinutes: number,
): Promise<void> {
  const today = toLocalDate(Date.parse(serverTime), utcOffsetMinutes);
  const latestDate = toLocalDate(Date.parse(serverTime), MAX_UTC_OFFSET_MINUTES);

  for (const row of (await tables.outbox.list()).filter(isDatedRow)) {
    const { childId, recordKey } = row;
    if (row.kind === 'lampDates') {
      const lampDate = await tables.lampDates.get(recordKey);
      if (!lampDate || lampDate.date <= latestDate) continue;
      await tables.lampDates.remove(recordKey);
      await putAndEnqueue(tables, 'lampDates', { childId, date: today });
    } else {
      const task = await tables.homeTasks.get(recordKey);
      if (!task || task.createdAt <= latestDate) continue;
      await tables.homeTasks.remove(recordKey);
      const todayTask = await tables.homeTasks.get(joinKey(childId, task.lessonId, today));
      if (todayTask?.state !== 'confirmed') {
        const confirmedAt = task.confirmedAt && serverTime;
        await putAndEnqueue(tables, 'homeTasks', { ...task, createdAt: today, confirmedAt });
      }
    }
    await tables.outbox.remove(TABLES.outbox.getKey(row));
  }
}
