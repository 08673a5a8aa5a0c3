import { useEffect, useRef, useState } from "react";

/** The time that a native input needs to apply a rendered value. */
const NATIVE_UPDATE_DELAY_MS = 150;

/** Unsubmitted text outlives its field, until the process ends. */
const draftsByListId = new Map<string, string>();

type RapidEntry = {
  text: string;
  /** Returns the latest text, including keystrokes that have not rendered yet. */
  getLatestText: () => string;
  handleChangeText: (nativeText: string) => void;
  clearText: () => void;
};

/**
 * The text of a field that is cleared on submit while the user keeps typing.
 * A native input ignores a clear that arrives after a newer keystroke, so "milk",
 * Return, "e" can report "milke". This hook removes the submitted prefix.
 */
export function useRapidEntry(listId: string): RapidEntry {
  const [text, setText] = useState(() => draftsByListId.get(listId) ?? "");
  const nativeState = useRef({ text, submittedLength: 0 });

  useEffect(() => {
    draftsByListId.set(listId, text);
  }, [listId, text]);

  useEffect(() => {
    const renderedState = nativeState.current;
    const timeout = setTimeout(() => {
      if (nativeState.current === renderedState)
        nativeState.current = { text, submittedLength: 0 };
    }, NATIVE_UPDATE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  function getLatestText(): string {
    return nativeState.current.text.slice(nativeState.current.submittedLength);
  }

  function handleChangeText(nativeText: string): void {
    const previous = nativeState.current;
    const isAppendedKeystroke = nativeText.slice(0, -1) === previous.text;
    nativeState.current = {
      text: nativeText,
      submittedLength: isAppendedKeystroke ? previous.submittedLength : 0,
    };
    setText(getLatestText());
  }

  function clearText(): void {
    nativeState.current.submittedLength = nativeState.current.text.length;
    setText("");
  }

  return { text, getLatestText, handleChangeText, clearText };
}
