import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import type { TestServer } from '../../../support/startTestServer';

/** A rate limit counts refused requests too, so its table is left out. */
const TABLES_SQL = `
  select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns join information_schema.tables using (table_schema, table_name)
  where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    and table_name !~ '^(knex|rate_limits)'
  group by table_name`;

const CHANGE_LOG_SQL = `
  create schema snapshot;
  create table snapshot.changes (company_id uuid, data json);
  create function snapshot.log_change() returns trigger language plpgsql as $$
  declare data json := to_json(coalesce(old, new));
  begin
    insert into snapshot.changes values (coalesce(data ->> 'company_id', data ->> 'id')::uuid, data);
    return null;
  end $$;`;

function buildCopySql({ name }): string {
  return `
    create table snapshot.${name} as table ${name};
    create trigger log_change after insert or update or delete on ${name} for each row
      when (current_setting('snapshot.is_restoring', true) is distinct from 'on') execute function snapshot.log_change();`;
}

/** Foreign keys are checked at the end of a statement, so the one statement of inserts needs no order. */
function buildRestoreSql(tables): string {
  const inserts = tables.map(
    ({ name, columns }) => `restored_${name} as (
      insert into ${name} (${columns}) overriding system value
      select ${columns} from snapshot.${name} where ${name === 'companies' ? 'id' : 'company_id'} = any(company_ids))`,
  );
  return `
    create procedure snapshot.restore_changed_companies() language plpgsql as $$
    declare company_ids uuid[] := array(select distinct company_id from snapshot.changes);
    begin
      set local snapshot.is_restoring = 'on';
      delete from companies where id = any(company_ids);
      with ${inserts.join()} delete from snapshot.changes;
      delete from rate_limits;
    end $$;`;
}

/** Resolves once no job is due or running. */
async function waitForJobs({ dependencies: { database } }: TestServer): Promise<void> {
  const queryJobs = () => database('graphile_worker.jobs').whereRaw('run_at <= now()').select('taskIdentifier');
  await vi.waitFor(async () => expect(await queryJobs()).toEqual([]), { timeout: 30_000, interval: 5 });
}

/** Copies every row and media file and logs later writes, so that each request can start from the same state. */
export async function takeSnapshot(server: TestServer) {
  const { database, settings } = server.dependencies;
  const { rows: tables } = await database.raw(TABLES_SQL);
  await waitForJobs(server);
  await database.raw(CHANGE_LOG_SQL + tables.map(buildCopySql).join('') + buildRestoreSql(tables));
  const mediaCopyDirectory = await mkdtemp(join(tmpdir(), 'finish-tally-snapshot-'));
  await cp(settings.mediaDirectory, mediaCopyDirectory, { recursive: true });

  return {
    /** Lists each row that a committed transaction has inserted, updated or deleted, with its SQL column names. */
    listChangedRows: (): Promise<Record<string, unknown>[]> => database('snapshot.changes').pluck('data'),
    async restoreState() {
      await waitForJobs(server);
      await database.raw('call snapshot.restore_changed_companies()');
      await cp(mediaCopyDirectory, settings.mediaDirectory, { recursive: true, force: false });
    },
    deleteMediaCopy: () => rm(mediaCopyDirectory, { recursive: true }),
  };
}
