import type { TestNurse } from '../../../dev/node/signUpNurse';
import type { HeadlessApp } from '../../../dev/node/startHeadlessApp';
import type { EntityName } from '../../../src/api/schema';
import { ENTITY_NAMES } from '../../../src/database/entityNames';
import { decodeRows } from '../../../src/database/rowCodec';

export async function listPhoneRecords<Entity extends EntityName>(
  app: HeadlessApp,
  entity: Entity,
) {
  const { reader } = app.runtime.database;
  return decodeRows(
    entity,
    await reader.selectFrom(entity).selectAll().execute(),
  );
}

/** Returns every record of the phone, by entity then id. */
export async function readPhoneSnapshot(app: HeadlessApp) {
  const snapshot = {};
  for (const entity of ENTITY_NAMES) {
    const records = await listPhoneRecords(app, entity);
    snapshot[entity] = Object.fromEntries(
      records.map(record => [record.id, record]),
    );
  }
  return snapshot;
}

/** Returns every record of the nurse on the server, by entity then id, without the app's sync code. */
export async function readServerSnapshot(nurse: TestNurse) {
  const snapshot = Object.fromEntries(ENTITY_NAMES.map(entity => [entity, {}]));
  let page = { cursor: null, hasMore: true, records: {} };
  while (page.hasMore) {
    page = (
      await nurse.api.post('/sync', { cursor: page.cursor, mutations: [] })
    ).data;
    for (const entity of ENTITY_NAMES) {
      for (const record of page.records[entity] ?? []) {
        snapshot[entity][record.id] = record;
      }
    }
  }
  return snapshot;
}

export async function listServerRecords(nurse: TestNurse, entity: EntityName) {
  return Object.values((await readServerSnapshot(nurse))[entity]);
}
