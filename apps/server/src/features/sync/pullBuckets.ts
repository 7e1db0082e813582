import type { PullResponse, SyncedRow } from '@ride/core/api/syncRoutes';
import { count, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { SYNC_SOURCES } from './syncRegistry';

/** A response takes no further bucket once it holds this many rows. */
const RESPONSE_ROW_COUNT_LIMIT = 400;
const EMPTY_BUCKET = { hash: '0', rowCount: 0 };
const BUCKET_INDEX = sql`get_byte(uuid_send(id), 15)`;

function selectAllVisibleRows(userId: string): SQL {
  return sql.join(
    SYNC_SOURCES.map(
      (source) => sql`select ${source.kind}::text as kind, id, version, projection::text
        from (${source.selectVisibleRows(userId)}) as source (id, version, projection)`,
    ),
    sql` union all `,
  );
}

async function listChangedBuckets(transaction: Database, userId: string, clientHashes: (string | null)[]) {
  const rows = await transaction
    .select({
      bucketIndex: BUCKET_INDEX.mapWith(Number),
      // Versions are random and unique, so a row's version also stands for its id. The sum ignores row order.
      hash: sql<string>`sum(hashtextextended(projection, version))::text`,
      rowCount: count(),
    })
    .from(sql`(${selectAllVisibleRows(userId)}) as visible`)
    .groupBy(BUCKET_INDEX)
    // Planning the union takes longer than running it. A named statement is planned once per connection.
    .prepare('list_bucket_hashes')
    .execute();
  const bucketsByIndex = new Map(rows.map((row) => [row.bucketIndex, row]));
  return clientHashes
    .map((_, bucketIndex) => bucketsByIndex.get(bucketIndex) ?? { ...EMPTY_BUCKET, bucketIndex })
    .filter(({ bucketIndex, hash }) => hash !== clientHashes[bucketIndex]);
}

async function loadBucketRows(
  transaction: Database,
  userId: string,
  bucketIndexes: number[],
): Promise<SyncedRow[]> {
  const { rows: groups } = await transaction.execute<{ kind: string; projection: string; ids: string[] }>(sql`
    select kind, projection, array_agg(id) as ids from (${selectAllVisibleRows(userId)}) as visible
    where ${BUCKET_INDEX} in ${bucketIndexes} group by kind, projection`);
  const syncedRows: SyncedRow[] = [];
  for (const source of SYNC_SOURCES) {
    for (const { kind, projection, ids } of groups.filter((group) => group.kind === source.kind)) {
      const rows = await source.loadRows(transaction, ids, projection);
      syncedRows.push(...rows.map((data) => ({ kind, id: data.id, data })));
    }
  }
  return syncedRows;
}

/** Hashes and rows come from one snapshot, so a bucket's contents always match its hash. */
export function pullBuckets(
  database: Database,
  userId: string,
  clientHashes: (string | null)[],
): Promise<PullResponse> {
  return database.transaction(
    async (transaction) => {
      const changedBuckets = await listChangedBuckets(transaction, userId, clientHashes);
      const buckets: PullResponse['buckets'] = [];
      let totalRowCount = 0;
      for (const { rowCount, ...bucket } of changedBuckets) {
        if (totalRowCount >= RESPONSE_ROW_COUNT_LIMIT) break;
        buckets.push(bucket);
        totalRowCount += rowCount;
      }
      const bucketIndexes = buckets.map((bucket) => bucket.bucketIndex);
      const rows = totalRowCount > 0 ? await loadBucketRows(transaction, userId, bucketIndexes) : [];
      return { buckets, rows, remainingBucketCount: changedBuckets.length - buckets.length };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
