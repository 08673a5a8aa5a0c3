import { formatCount } from "@domain/text/formatCount";
import {
  HISTORY_KEY,
  LIST_KEY_PREFIX,
  SETTINGS_KEY,
  STORES_KEY,
} from "@storage/keys";
import type { ReadFailure } from "@storage/readValue";

const SUBJECTS_BY_KEY: Record<string, string> = {
  [STORES_KEY]: "your stores",
  [HISTORY_KEY]: "your suggestions",
  [SETTINGS_KEY]: "your settings",
};

const EXPLANATIONS: Record<ReadFailure["reason"], string> = {
  corrupt: "The saved data was damaged, so Punnet set it aside.",
  newerSchema: "A newer version of Punnet saved it. Update the app to open it.",
  unreadable: "It is still on this phone. Restart Punnet to try again.",
};

export function describeReadFailures(failures: ReadFailure[]): {
  title: string;
  message: string;
} {
  const listCount = failures.filter(({ key }) =>
    key.startsWith(LIST_KEY_PREFIX),
  ).length;
  const subjects = [
    ...(listCount > 0 ? [formatCount(listCount, "list")] : []),
    ...failures.flatMap(({ key }) => SUBJECTS_BY_KEY[key] ?? []),
  ];
  const readOnlySubjects = failures
    .filter(({ reason }) => reason !== "corrupt")
    .flatMap(({ key }) => SUBJECTS_BY_KEY[key] ?? []);

  const explanations = new Set(
    failures.map(({ reason }) => EXPLANATIONS[reason]),
  );
  const consequence =
    readOnlySubjects.length > 0
      ? `Until then, changes to ${readOnlySubjects.join(" and ")} won't be saved.`
      : "Everything else is here.";
  return {
    title: `Couldn't open ${subjects.join(" and ")}`,
    message: [...explanations, consequence].join(" "),
  };
}
