import { isSameDay } from "date-fns/isSameDay";
import { startOfMonth } from "date-fns/startOfMonth";

import { filterPostsByStatus, getPostTime, type PostStatus, sortPostsByTime } from "./postRules";
import type { QueuedPost } from "./records";

export interface AgendaHeader {
  type: "header";
  key: string;
  status: PostStatus;
  /** Null for the due posts, which are not divided by month. */
  month: Date | null;
  postCount: number;
}

interface AgendaPost {
  type: "post";
  key: string;
  status: PostStatus;
  post: QueuedPost;
  isFirstOfDay: boolean;
}

export type AgendaItem = AgendaHeader | AgendaPost;

function buildSections(posts: QueuedPost[], status: PostStatus): AgendaItem[] {
  const items: AgendaItem[] = [];
  let header: AgendaHeader | undefined;
  let previousTime: Date | undefined;
  for (const post of posts) {
    const time = new Date(getPostTime(post));
    const month = status === "due" ? null : startOfMonth(time);
    if (header === undefined || header.month?.getTime() !== month?.getTime()) {
      header = { type: "header", key: `${status}/${post.id}`, status, month, postCount: 0 };
      items.push(header);
    }
    header.postCount += 1;
    const isFirstOfDay = previousTime === undefined || !isSameDay(time, previousTime);
    items.push({ type: "post", key: post.id, status, post, isFirstOfDay });
    previousTime = time;
  }
  return items;
}

/** Due posts, then scheduled posts by local month and day, then the history, newest first. */
export function buildAgenda(posts: readonly QueuedPost[], now: Date): AgendaItem[] {
  const sortedPosts = sortPostsByTime(posts);
  return [
    ...buildSections(filterPostsByStatus(sortedPosts, "due", now), "due"),
    ...buildSections(filterPostsByStatus(sortedPosts, "scheduled", now), "scheduled"),
    ...buildSections(filterPostsByStatus(sortedPosts, "posted", now).reverse(), "posted"),
  ];
}
