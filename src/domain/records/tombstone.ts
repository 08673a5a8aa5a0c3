import type { EditContext, Tombstone } from "./types";

export function createTombstone(id: string, context: EditContext): Tombstone {
  return { id, deletedAt: context.now, deletedBy: context.authorId };
}

export function isTombstone(value: object): value is Tombstone {
  return "deletedAt" in value;
}
