import { fireEvent, screen } from "expo-router/testing-library";

import { createFakePhotoUri, type FakePhoto, readFakePhoto } from "@/dev/fakes/imageProcessor";
import { createDraftPhoto, storePhoto } from "@/lib/photos/draftPhoto";
import type { PostInput } from "@/lib/queue/postCommands";

import { addTestPost } from "./posts";
import { advanceTimers, pressControl } from "./renderApp";
import { addTestProfile, openTestScope, type TestScope } from "./scope";

/** A Wednesday morning in the tests' time zone. */
const START_TIME = "2027-01-13T10:30:00-05:00";

/** Opens a scope at START_TIME with the active profile "studio". */
export async function openEditorScope() {
  const scope = await openTestScope();
  scope.services.clock.setTime(START_TIME);
  return { scope, profileId: await addTestProfile(scope) };
}

/** Adds a post whose files the fake image processor can read. */
export async function addEditablePost(
  scope: TestScope,
  profileId: string,
  fields: Partial<PostInput> = {},
) {
  const { imageProcessor } = scope.services;
  const draft = await createDraftPhoto(imageProcessor, createFakePhotoUri());
  return addTestPost(scope, profileId, {
    createPhoto: (transaction) => storePhoto(imageProcessor, transaction, draft),
    ...fields,
  });
}

export function readStoredPhoto({ store }: TestScope, imageName: string) {
  return readFakePhoto(store.getImageUri(imageName));
}

export async function choosePhoto({ services }: TestScope, photo: Partial<FakePhoto> = {}) {
  services.photoPicker.nextUris = [createFakePhotoUri(photo)];
  await pressControl("Library");
}

/** `localTime` has no offset, so it is in the tests' time zone. */
export async function pickValue(label: string, localTime: string) {
  await fireEvent(screen.getByLabelText(label), "change", new Date(localTime));
  await advanceTimers();
}
