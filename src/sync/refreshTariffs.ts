import { HttpStatusCode } from 'axios';
import { refreshDrafts } from '../actions/billing/rescoreDrafts';
import type { TariffList } from '../api/schema';
import { listDraftInvoices } from '../database/repositories/draftsToRescore';
import {
  findTariffEtag,
  replaceTariffTables,
} from '../database/repositories/tariffs';
import type { SyncStep } from './SyncStep';

/** Downloads the tariff versions when one has been published, and applies it to the drafts. */
export const refreshTariffs: SyncStep = async ({ api, database }) => {
  const storedEtag = await findTariffEtag(database.reader);
  const response = await api.get<TariffList>('/tariffs', {
    headers: storedEtag ? { 'If-None-Match': storedEtag } : {},
    validateStatus: status =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  const etag = String(response.headers.etag ?? '');
  if (response.status === HttpStatusCode.NotModified) {
    return;
  }
  await database.runTransaction(async transaction => {
    await replaceTariffTables(transaction, response.data.tables, etag);
    // A new phone may hold only part of a day's records, from which it must not rescore.
    if (storedEtag !== null) {
      await refreshDrafts(
        { transaction },
        await listDraftInvoices(transaction),
      );
    }
  });
};
