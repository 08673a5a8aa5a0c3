import type { EditContext, SyncedRecord } from "./types";
import { createVersion, getVersionTime } from "./version";

function assignVersion<Fields extends object>(
  fields: Fields,
  version: string,
): Record<keyof Fields, string> {
  const entries = Object.keys(fields).map((name) => [name, version]);
  return Object.fromEntries(entries);
}

export function createRecord<Fields extends object>(
  fields: Fields,
  context: EditContext,
): SyncedRecord<Fields> {
  const version = createVersion(context);
  return {
    ...fields,
    id: context.createId(),
    createdAt: context.now,
    updatedAt: getVersionTime(version),
    fieldVersions: assignVersion(fields, version),
  };
}

/** Returns the entries of `fields` whose values differ from those in `base`. */
export function pickChangedFields<Fields extends object>(
  base: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && value !== base[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

type EditableFields<Synced extends SyncedRecord> = Partial<
  Pick<Synced, keyof Synced["fieldVersions"] & keyof Synced>
>;

/** Writes every entry of `fields`, changed or not, under one new version. */
export function stampFields<Synced extends SyncedRecord>(
  record: Synced,
  fields: EditableFields<Synced>,
  context: EditContext,
): Synced {
  const replacedVersions = Object.entries<string>(record.fieldVersions)
    .filter(([name]) => name in fields)
    .map(([, version]) => version);
  const version = createVersion(context, replacedVersions);
  return {
    ...record,
    ...fields,
    updatedAt: Math.max(record.updatedAt, getVersionTime(version)),
    fieldVersions: {
      ...record.fieldVersions,
      ...assignVersion(fields, version),
    },
  };
}

/** Stamps only the `fields` that differ. Returns `record` itself when none does. */
export function editRecord<Synced extends SyncedRecord>(
  record: Synced,
  fields: EditableFields<Synced>,
  context: EditContext,
): Synced {
  const changedFields = pickChangedFields(record, fields) as typeof fields;
  if (Object.keys(changedFields).length === 0) return record;
  return stampFields(record, changedFields, context);
}
