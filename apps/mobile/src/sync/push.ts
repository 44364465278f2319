import type { ApiCall } from '../api/apiClient';
import { getRefusal, NetworkError } from '../api/errors';
import type { Repositories } from '../database/localData';
import { joinKey, TABLES, type RecordTypes } from '../database/tables';
import type { OutboxKind, OutboxRow } from '../domain/localRecords';
import type { ContestEntry, Problem, ProblemCode } from '../domain/types';
import type { Backoff } from './backoff';
import { isDatedRow } from './futureDates';
import { getRepository, removeChild, type SyncedTableName } from './outbox';
import { RECORD_SENDERS } from './recordSenders';
import type { SyncContext } from './syncContext';

const ENTRY_RETRY_DELAY_MS = 5000;

// A deletion frees one of the account's child slots, and an entry has a deadline.
const SEND_ORDER: OutboxKind[] = [
  'account',
  'childDeletion',
  'children',
  'contestAttempts',
  'lessonProgress',
  'homeTasks',
  'lampDates',
  'childCards',
];

const getRowKey = TABLES.outbox.getKey;

interface PreparedRequest {
  row: OutboxRow;
  call: ApiCall<unknown>;
}

/** Sends the outbox, one record per request. */
export class OutboxSender {
  constructor(
    private readonly context: SyncContext,
    private readonly backoff: Backoff,
    private readonly onRefusal: (code: ProblemCode) => void,
  ) {}

  /**
   * Sends each row that is due, and resolves with the number of rows that remain.
   * Rejects with NetworkError at the first request without a reply.
   */
  async sendDueRows(signal: AbortSignal): Promise<number> {
    for (;;) {
      const { rowCount, request } = await this.context.localData.runInTransaction(
        async (tables) => {
          const rows = await tables.outbox.list();
          return { rowCount: rows.length, request: await this.prepareNextRequest(tables, rows) };
        },
      );
      if (!request || signal.aborted) return rowCount;
      await this.sendRequest(request);
    }
  }

  private async prepareNextRequest(
    tables: Repositories,
    rows: OutboxRow[],
  ): Promise<PreparedRequest | undefined> {
    const queuedKeys = new Set(rows.map(getRowKey));
    const hasQueuedDeletion = rows.some(({ kind }) => kind === 'childDeletion');
    const isBlocked = ({ kind, childId, serverRecord }: OutboxRow): boolean =>
      kind === 'children'
        ? hasQueuedDeletion && serverRecord === undefined
        : queuedKeys.has(joinKey('children', childId));

    const [row] = rows
      .filter((candidate) => !isBlocked(candidate) && this.backoff.isDue(getRowKey(candidate)))
      .sort((a, b) => SEND_ORDER.indexOf(a.kind) - SEND_ORDER.indexOf(b.kind));
    if (!row) return undefined;
    if (row.kind === 'childDeletion') {
      const params = { path: { id: row.childId } };
      return { row, call: (http) => http.DELETE('/children/{id}', { params }) };
    }
    return { row, call: await buildCall(tables, row.kind, row.recordKey) };
  }

  private async sendRequest({ row, call }: PreparedRequest): Promise<void> {
    const { api, localData } = this.context;
    try {
      const reply = await api.request(call);
      await localData.runInTransaction((tables) => applyReply(tables, row, reply));
    } catch (error) {
      const refusal = getRefusal(error);
      // The next pull moves such a record to the server's today.
      const isDateAhead = refusal?.code === 'date_not_begun' && isDatedRow(row);
      if (!refusal || isDateAhead) {
        const maxDelayMs = row.kind === 'contestAttempts' ? ENTRY_RETRY_DELAY_MS : undefined;
        this.backoff.recordFailure(getRowKey(row), error, maxDelayMs);
        if (error instanceof NetworkError) throw error;
        return;
      }
      if (refusal.code === 'account_deleted') throw error;
      await localData.runInTransaction((tables) => applyRefusal(tables, row, refusal));
      this.onRefusal(refusal.code);
    }
    this.backoff.recordSuccess(getRowKey(row));
  }
}

async function buildCall<Name extends SyncedTableName>(
  tables: Repositories,
  table: Name,
  recordKey: string,
): Promise<ApiCall<unknown>> {
  const record = await getRepository(tables, table).get(recordKey);
  if (!record) throw new Error(`outbox references missing ${table} record ${recordKey}`);
  return RECORD_SENDERS[table](record);
}

async function applyReply(tables: Repositories, sentRow: OutboxRow, reply: unknown): Promise<void> {
  const row = await tables.outbox.get(getRowKey(sentRow));
  if (!row) return;
  if (row.revision !== sentRow.revision) return tables.outbox.put({ ...row, serverRecord: reply });

  await tables.outbox.remove(getRowKey(row));
  if (row.kind === 'account' || row.kind === 'childDeletion') return;
  if (row.kind === 'contestAttempts') {
    await tables.contestEntries.put(reply as ContestEntry);
    const attempt = await tables.contestAttempts.get(row.recordKey);
    return attempt?.kind === 'daily'
      ? tables.contestAttempts.put({ ...attempt, state: 'accepted' })
      : tables.contestAttempts.remove(row.recordKey);
  }
  await getRepository(tables, row.kind).put(reply as RecordTypes[typeof row.kind]);
}

async function applyRefusal(
  tables: Repositories,
  sentRow: OutboxRow,
  { code, nextStartsAt }: Problem,
): Promise<void> {
  if (code === 'child_deleted') return removeChild(tables, sentRow.childId);
  const row = await tables.outbox.get(getRowKey(sentRow));
  if (row?.revision !== sentRow.revision) return;

  await tables.outbox.remove(getRowKey(row));
  if (row.kind === 'account' || row.kind === 'childDeletion') return;
  // A removed card would be awarded and refused again without end.
  if (row.kind === 'childCards') return;
  if (row.kind === 'contestAttempts') {
    const attempt = await tables.contestAttempts.get(row.recordKey);
    if (!attempt) return;
    const refusal = { code, nextStartsAt };
    return tables.contestAttempts.put({ ...attempt, state: 'refused', refusal });
  }
  const repository = getRepository(tables, row.kind);
  if (row.serverRecord) return repository.put(row.serverRecord as RecordTypes[typeof row.kind]);
  return row.kind === 'children'
    ? removeChild(tables, row.childId)
    : repository.remove(row.recordKey);
}
