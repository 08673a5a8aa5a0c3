import { toastDismissed, toastQueued, toastSlice } from "./toastSlice";

const createOffer = (message: string) => ({
  message,
  action: {
    label: "Add again",
    command: { type: "sequence" as const, commands: [] },
  },
});

function readShownMessages(toasts: Parameters<typeof toastQueued>[0][]) {
  let state = toasts
    .map((toast) => toastQueued(toast))
    .reduce(toastSlice.reducer, toastSlice.getInitialState());
  const messages = [];
  while (state.current) {
    messages.push(state.current.message);
    state = toastSlice.reducer(state, toastDismissed());
  }
  return messages;
}

test("every queued toast with a button is shown, in order", () => {
  const offers = ["Milk", "Tea", "Jam"].map(createOffer);

  expect(readShownMessages(offers)).toEqual(["Milk", "Tea", "Jam"]);
});

test("a queued message replaces an earlier one that has no button", () => {
  const toasts = [createOffer("Milk"), { message: "Tea" }, { message: "Jam" }];

  expect(readShownMessages(toasts)).toEqual(["Milk", "Jam"]);
});
