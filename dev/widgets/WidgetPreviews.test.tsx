import { act, render, screen } from "@testing-library/react-native";

import { buildItem } from "@test/builders";
import { buildSnapshot } from "@test/widgets/builders";

import { createMemoryWidgetPublisher } from "./memoryWidgetPublisher";
import { WidgetPreviews } from "./WidgetPreviews";

test("every preview follows the published snapshot, light and dark", () => {
  const publisher = createMemoryWidgetPublisher();
  publisher.publishSnapshot(buildSnapshot([buildItem("Tea")]));
  render(<WidgetPreviews publisher={publisher} />);

  const items = [buildItem("Milk"), buildItem("Tea", { checked: true })];
  act(() => publisher.publishSnapshot(buildSnapshot(items)));

  expect(screen.getAllByText("Milk")).toHaveLength(6);
  expect(screen.getAllByText("1/2")).toHaveLength(2);
});
