import type { GenericSchema } from 'valibot';
import type { Settings } from '@/core/settings';
import type { KeyValueStorage } from '@/services/dependencies/keyValueStorage';
import { createDatabase } from './database';
import { parseRow, readRow } from './rowEncoding';
import {
  entitlementRowSchema,
  offsetRowSchema,
  settingSchemas,
  storageKeys,
  type OffsetRow,
} from './schema';
import type { Preferences, StoredEntitlement } from './storageTypes';

const { getSettingKey, getOffsetKey } = storageKeys;

/** An entitlement that was never verified is a default, so it does not replace a verified one. */
function mergeEntitlements(
  stored: StoredEntitlement | undefined,
  { rollerUnlocked, verifiedAt, hasOpenedPremium }: StoredEntitlement,
): StoredEntitlement {
  if (stored === undefined || stored.verifiedAt === null || verifiedAt !== null) {
    return { rollerUnlocked, verifiedAt, hasOpenedPremium };
  }
  return { ...stored, hasOpenedPremium: stored.hasOpenedPremium || hasOpenedPremium };
}

export function createPreferences(storage: KeyValueStorage): Preferences {
  const { runTask } = createDatabase(storage);

  return {
    readSettings: (defaults) =>
      runTask(async (rows): Promise<Settings> => {
        const values = await rows.getMany(Object.keys(settingSchemas).map(getSettingKey));
        const validFields = Object.entries<GenericSchema>(settingSchemas)
          .map(([name, schema]) => [name, parseRow(schema, values[getSettingKey(name)])] as const)
          .filter(([, value]) => value !== undefined);
        return { ...defaults, ...Object.fromEntries(validFields) };
      }),

    writeSettings: (changes) =>
      runTask((rows) => {
        const entries = Object.entries(changes).map(
          ([name, value]) => [getSettingKey(name), JSON.stringify(value)] as const,
        );
        return rows.setMany(Object.fromEntries(entries));
      }),

    readTrackOffset: (trackId) =>
      runTask(async (rows) => {
        const row = await readRow(rows, getOffsetKey(trackId), offsetRowSchema);
        return row?.offsetMs ?? 0;
      }),

    writeTrackOffset: (track, offsetMs) =>
      runTask((rows) => {
        const key = getOffsetKey(track.id);
        if (offsetMs === 0) return rows.removeMany([key]);
        return rows.setMany({ [key]: JSON.stringify({ track, offsetMs } satisfies OffsetRow) });
      }),

    readEntitlement: () =>
      runTask(
        async (rows) =>
          (await readRow(rows, storageKeys.entitlement, entitlementRowSchema)) ?? null,
      ),

    writeEntitlement: (entitlement) =>
      runTask(async (rows) => {
        const stored = await readRow(rows, storageKeys.entitlement, entitlementRowSchema);
        const json = JSON.stringify(mergeEntitlements(stored, entitlement));
        await rows.setMany({ [storageKeys.entitlement]: json });
      }),
  };
}
