import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { getDraftPhoto } from "@/lib/photos/draftPhoto";
import { parseLocalDate } from "@/lib/planning/localTime";
import { useActiveProfile, useProfiles } from "@/lib/profiles/useProfiles";
import { findPost } from "@/lib/queue/postRules";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { PostEditor } from "./PostEditor";
import { ProfileRequiredScreen } from "./ProfileRequiredScreen";

function NewPostEditor({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();

  if (profile === undefined) {
    return <ProfileRequiredScreen title={t("editor.title.new")} />;
  }
  return (
    <PostEditor
      title={t("editor.title.new")}
      formKey="new"
      post={null}
      day={parseLocalDate(date)}
      initialFields={{ profileId: profile.id, caption: "", photo: null, pickedTime: null }}
    />
  );
}

/** Edits the post, or starts a new post from it. */
function SavedPostEditor({ postId, isCopy }: { postId: string; isCopy: boolean }): ReactNode {
  const { t } = useTranslation();
  const { store } = useOwnerScope();
  const profiles = useProfiles();
  const storedPost = useOwnerData((data) => findPost(data, postId));
  // An editor that deletes its post keeps rendering it during the closing transition.
  const [initialPost] = useState(storedPost);
  const post = storedPost ?? initialPost;

  if (post === undefined) {
    return <NotFoundScreen />;
  }
  // A posted photo is queued again on its own profile; any other copy is meant for another profile.
  const isForOtherProfile = isCopy && post.status !== "posted";
  const otherProfile = profiles.find(({ id }) => id !== post.profileId);
  return (
    <PostEditor
      title={t(isCopy ? "editor.title.copy" : "queue.post.edit")}
      formKey={`${isCopy ? "copy" : "edit"}/${post.id}`}
      post={isCopy ? null : post}
      day={null}
      initialFields={{
        profileId: isForOtherProfile && otherProfile ? otherProfile.id : post.profileId,
        caption: post.caption,
        photo: getDraftPhoto(store, post.photo),
        pickedTime: null,
      }}
    />
  );
}

export type EditorParameters = {
  postId?: string;
  /** The ID of the post whose photo and caption a new post starts with. */
  copyOf?: string;
  /** The day of a new post, as YYYY-MM-DD. */
  date?: string;
};

export function EditorScreen({ postId, copyOf, date = "" }: EditorParameters): ReactNode {
  if (copyOf !== undefined) {
    return <SavedPostEditor key={`copy/${copyOf}`} isCopy postId={copyOf} />;
  }
  if (postId !== undefined) {
    return <SavedPostEditor key={postId} isCopy={false} postId={postId} />;
  }
  return <NewPostEditor date={date} />;
}
