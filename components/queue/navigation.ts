import { router } from "expo-router";

export function openPost(postId: string): void {
  router.navigate({ pathname: "/posts/[postId]", params: { postId } });
}

/** `date` has the form YYYY-MM-DD. */
export function openEditor(params: { postId?: string; copyOf?: string; date?: string } = {}): void {
  router.navigate({ pathname: "/editor", params });
}
