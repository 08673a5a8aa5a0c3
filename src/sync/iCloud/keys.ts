export const REPLICA_KEY_PREFIX = "replica:";
export const MARKER_KEY_PREFIX = "account:";

export function getReplicaKey(installationId: string): string {
  return REPLICA_KEY_PREFIX + installationId;
}

export function getMarkerKey(markerId: string): string {
  return MARKER_KEY_PREFIX + markerId;
}
