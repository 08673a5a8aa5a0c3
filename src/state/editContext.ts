import { randomUUID } from "expo-crypto";

import type { EditContext } from "@domain/records/types";

import type { AppThunk } from "./reduxStore";
import { selectUserId } from "./sharing/sharingSlice";

/** Returns eight random hexadecimal digits. */
export function createNonce(): string {
  return randomUUID().slice(0, 8);
}

export function createEditContext(): AppThunk<EditContext> {
  return (_, getState) => ({
    now: Date.now(),
    nonce: createNonce(),
    authorId: selectUserId(getState()),
    createId: randomUUID,
  });
}
