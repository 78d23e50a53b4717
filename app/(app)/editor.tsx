import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { type EditorParameters, EditorScreen } from "@/components/editor/EditorScreen";

export default function EditorRoute(): ReactNode {
  const { postId, copyOf, date } = useLocalSearchParams<EditorParameters>();
  return <EditorScreen postId={postId} copyOf={copyOf} date={date} />;
}
