import { randomUUID } from "expo-crypto";

import { BackendError } from "@api/backend/BackendError";
import type {
  ChangeBatch,
  ChangesPage,
  Item,
  ListHeader,
  ListStore,
  Profile,
  Role,
  Tombstone,
} from "@api/backend/generated";
import { zChangeBatch } from "@api/backend/generated/zod.gen";
import { MAX_BATCH_SIZE } from "@constants/limits";
import { mergeFields, mergeRecord } from "@domain/records/mergeRecord";
import { isTombstone } from "@domain/records/tombstone";

export type ServerLimits = { maxItemCount: number; maxPageSize: number };

type Document = Item | ListStore | Tombstone;
type Row = { kind: "item" | "listStore"; document: Document; revision: number };

function pickDocuments<Value extends Document>(
  rows: Iterable<Row>,
  kind: Row["kind"],
  isDeleted: boolean,
) {
  return [...rows]
    .filter(
      (row) => row.kind === kind && isTombstone(row.document) === isDeleted,
    )
    .map((row) => row.document as Value);
}

/** One sharing of one list on the in-memory server. `sendEvent` tells a member of a new revision. */
export function createSharedList(
  initialHeader: ListHeader,
  owner: Profile,
  limits: ServerLimits,
  sendEvent: (member: Profile, cursor: string) => void,
) {
  const shareId = randomUUID();
  const joinTimes = new Map<Profile, number>();
  let rowsById = new Map<string, Row>();
  let header = initialHeader;
  let revision = 0;

  const getCursor = (cursorRevision = revision) =>
    `${shareId}.${cursorRevision}`;
  const getRole = (user: Profile): Role =>
    user === owner ? "owner" : "participant";

  function publishRevision() {
    revision += 1;
    for (const member of joinTimes.keys()) sendEvent(member, getCursor());
  }

  function applyChanges(batch: ChangeBatch) {
    const documentsByKind = {
      item: [...batch.items, ...batch.itemTombstones],
      listStore: [...batch.listStores, ...batch.listStoreTombstones],
    };
    if (
      !zChangeBatch.safeParse(batch).success ||
      Object.values(documentsByKind).flat().length > MAX_BATCH_SIZE
    )
      throw new BackendError("invalid_request");

    const nextHeader = mergeFields(header, batch.header ?? header);
    const nextRows = new Map(rowsById);
    let hasChanged = nextHeader !== header;
    for (const kind of ["item", "listStore"] as const) {
      for (const uploaded of documentsByKind[kind]) {
        const stored = nextRows.get(uploaded.id)?.document;
        const document = mergeRecord<Item | ListStore>(
          stored ?? uploaded,
          uploaded,
        );
        if (document === stored) continue;
        nextRows.set(document.id, { kind, document, revision: revision + 1 });
        hasChanged = true;
      }
    }
    const hasNewItem = batch.items.some(({ id }) => !rowsById.has(id));
    if (
      hasNewItem &&
      pickDocuments(nextRows.values(), "item", false).length >
        limits.maxItemCount
    )
      throw new BackendError("item_limit_reached");

    header = nextHeader;
    rowsById = nextRows;
    if (hasChanged) publishRevision();
  }

  function getChanges(since: string | null): ChangesPage {
    const [cursorShareId, cursorRevision] = since?.split(".") ?? [];
    const isReset = cursorShareId !== shareId;
    const changedRows = [...rowsById.values()]
      .filter((row) => isReset || row.revision > Number(cursorRevision))
      .sort((first, second) => first.revision - second.revision);
    const nextPageRow = changedRows[limits.maxPageSize];
    const pageRevision = nextPageRow ? nextPageRow.revision - 1 : revision;
    const rows = changedRows.filter((row) => row.revision <= pageRevision);
    return {
      header,
      participants: Array.from(joinTimes, ([user, joinedAt]) => ({
        userId: user.userId,
        displayName: user.displayName,
        role: getRole(user),
        joinedAt,
      })),
      items: pickDocuments(rows, "item", false),
      itemTombstones: pickDocuments(rows, "item", true),
      listStores: pickDocuments(rows, "listStore", false),
      listStoreTombstones: pickDocuments(rows, "listStore", true),
      cursor: getCursor(pageRevision),
      hasMore: nextPageRow !== undefined,
      isReset,
    };
  }

  return {
    owner,
    invitationCodes: new Set<string>(),
    getHeader: () => header,
    getItems: () => pickDocuments<Item>(rowsById.values(), "item", false),
    getCursor,
    getRole,
    getChanges,
    applyChanges,
    publishRevision,
    hasMember: (user: Profile) => joinTimes.has(user),
    addMember(user: Profile) {
      if (joinTimes.has(user)) return;
      joinTimes.set(user, Date.now());
      publishRevision();
    },
    removeMember(userId: string) {
      publishRevision();
      for (const user of joinTimes.keys())
        if (user.userId === userId) joinTimes.delete(user);
    },
  };
}

export type SharedList = ReturnType<typeof createSharedList>;
