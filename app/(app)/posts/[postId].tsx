import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PostRoute } from "@/components/queue/PostRoute";

export default function PostNowRoute(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  return <PostRoute key={postId} postId={postId} />;
}
