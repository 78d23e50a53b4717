import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ListsScreen } from "@/components/lists/ListsScreen";
import { LIST_NAMES } from "@/lib/relations/snapshotLists";

export default function ListsRoute(): ReactNode {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <ListsScreen listName={LIST_NAMES.find((name) => name === list) ?? "fans"} />;
}
