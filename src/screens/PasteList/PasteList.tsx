import type { ReactElement } from "react";

import { ScreenFrame } from "@components/layout/ScreenFrame";
import type { RootScreenProps } from "@constants/navigation";
import { useEditableList } from "@hooks/useEditableList";

import { PasteForm } from "./components/PasteForm";

export function PasteList({
  navigation,
  route,
}: RootScreenProps<"PasteList">): ReactElement {
  const list = useEditableList(route.params.listId);
  if (!list) return <ScreenFrame />;
  return <PasteForm list={list} onClose={() => navigation.goBack()} />;
}
