import { reportError } from "@/lib/errors/reportError";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import { setSharingState } from "./postCommands";
import type { QueuedPost } from "./records";

const INSTAGRAM_APP_URL = "instagram://app";

export interface ShareOutcome {
  caption: "copied" | "empty" | "failed";
  photo: "saved" | "denied" | "failed";
  isInstagramInstalled: boolean;
}

function reportFailure(error: unknown): "failed" {
  reportError(error);
  return "failed";
}

async function copyCaption(scope: OwnerScope, caption: string): Promise<ShareOutcome["caption"]> {
  if (caption === "") {
    return "empty";
  }
  await scope.services.clipboard.copyText(caption);
  return "copied";
}

/**
 * Copies the caption, saves the photo to the camera roll and opens the share sheet. A failed
 * preparation step is reported in the outcome and never keeps the owner from posting.
 */
export async function sharePost(scope: OwnerScope, post: QueuedPost): Promise<ShareOutcome> {
  const { cameraRoll, links, sharing } = scope.services;
  const imageUri = scope.store.getImageUri(post.photo.imageName);

  const caption = await copyCaption(scope, post.caption).catch(reportFailure);
  const photo = post.isInCameraRoll
    ? "saved"
    : await cameraRoll.savePhoto(imageUri).catch(reportFailure);
  const isInCameraRoll = photo === "saved";
  await setSharingState(scope, post.id, { isInCameraRoll, isAwaitingConfirmation: true }).catch(
    reportError,
  );

  const isInstagramInstalled = await links.canOpenUrl(INSTAGRAM_APP_URL);
  // Without the app and the camera roll, the share sheet is the only way to export the photo.
  if (isInstagramInstalled || !isInCameraRoll) {
    await sharing.shareFile(imageUri, "image/jpeg");
  }
  return { caption, photo, isInstagramInstalled };
}
