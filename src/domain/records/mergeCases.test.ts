import mergeCases from "../../../contract/merge-cases.json";
import { mergeRecord } from "./mergeRecord";
import type { SyncedRecord } from "./types";

describe("mergeRecord agrees with the server", () => {
  test.each(mergeCases)("$name", ({ local, remote, expected }) => {
    expect(mergeRecord<SyncedRecord>(local, remote)).toEqual(expected);
  });
});
