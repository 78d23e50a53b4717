import * as fc from "fast-check";

import { createFakePhotoUri } from "@/dev/fakes/imageProcessor";
import { UserError } from "@/lib/errors/UserError";
import {
  createDraftPhoto,
  type DraftPhoto,
  getDraftPhoto,
  storePhoto,
} from "@/lib/photos/draftPhoto";
import { removeProfile } from "@/lib/profiles/profileCommands";
import {
  addPosts,
  deletePost,
  editPost,
  markPostAsPosted,
  type PostInput,
  snoozePost,
  swapPostTimes,
} from "@/lib/queue/postCommands";
import { listQueueImages } from "@/lib/queue/records";
import { createPostInput, getTestPost, getTimeAhead } from "@/tests/support/posts";
import {
  advanceClock,
  getPendingTimes,
  openQueueScope,
  startSynchronizer,
  waitForSynchronization,
} from "@/tests/support/reminders";
import { addTestProfile, restartScope, type TestScope } from "@/tests/support/scope";

const SEED = 20270113;
const MINUTE_MS = 60_000;

/** The queue's rules, restated without the code under test. */
interface ModelPost {
  id: string;
  profileId: string;
  timestamp: number;
  snoozeCount: number;
  isPosted: boolean;
}

/** Applies each operation to the app and to the model. Indexes wrap around. */
class QueueSimulation {
  private posts: ModelPost[] = [];
  private stopSynchronizer = () => {};

  constructor(
    private scope: TestScope,
    private profileIds: string[],
  ) {}

  private get now() {
    return this.scope.services.clock.now().getTime();
  }

  private isScheduled(post: ModelPost) {
    return !post.isPosted && post.timestamp > this.now;
  }

  private getCapacity() {
    return 60 - this.posts.filter((post) => this.isScheduled(post)).length;
  }

  private canReschedule(post: ModelPost) {
    return !post.isPosted && (this.isScheduled(post) || this.getCapacity() > 0);
  }

  private getPost(index: number): ModelPost | undefined {
    return this.posts[index % this.posts.length];
  }

  private createPhotoWriter(draft?: DraftPhoto): PostInput["createPhoto"] {
    const { imageProcessor } = this.scope.services;
    return async (transaction) =>
      storePhoto(
        imageProcessor,
        transaction,
        draft ?? (await createDraftPhoto(imageProcessor, createFakePhotoUri())),
      );
  }

  /** Expects `command` to be refused unless `isPermitted`, and otherwise updates the model. */
  private async applyCommand(command: Promise<void>, isPermitted: boolean, update: () => void) {
    if (isPermitted) {
      await command;
      update();
    } else {
      await expect(command).rejects.toThrow(UserError);
    }
  }

  async add(profileIndex: number, minutesAhead: number, count: number, draft?: DraftPhoto) {
    const profileId = this.profileIds[profileIndex % this.profileIds.length];
    const inputs = Array.from({ length: count }, (_, index) =>
      createPostInput(this.scope, profileId, {
        scheduledAt: getTimeAhead(this.scope, minutesAhead + index * 90),
        createPhoto: this.createPhotoWriter(draft),
      }),
    );
    const isPermitted = minutesAhead >= 2 && count <= this.getCapacity();
    await this.applyCommand(addPosts(this.scope, inputs), isPermitted, () => {
      for (const { id, scheduledAt } of inputs) {
        this.posts.push({
          id,
          profileId,
          timestamp: scheduledAt.getTime(),
          snoozeCount: 0,
          isPosted: false,
        });
      }
    });
  }

  async copy(index: number, profileIndex: number, minutesAhead: number) {
    const post = this.getPost(index);
    if (post) {
      const draft = getDraftPhoto(this.scope.store, getTestPost(this.scope, post.id).photo);
      await this.add(profileIndex, minutesAhead, 1, draft);
    }
  }

  async edit(
    index: number,
    profileIndex: number,
    minutesAhead: number | null,
    hasNewPhoto: boolean,
  ) {
    const post = this.getPost(index);
    if (!post) {
      return;
    }
    const profileId = this.profileIds[profileIndex % this.profileIds.length];
    const timestamp = minutesAhead === null ? post.timestamp : this.now + minutesAhead * MINUTE_MS;
    const isMoved = timestamp !== post.timestamp;
    const command = editPost(this.scope, post.id, {
      profileId,
      caption: `Caption ${index}`,
      scheduledAt: new Date(timestamp),
      createPhoto: hasNewPhoto ? this.createPhotoWriter() : undefined,
    });
    const canMove = timestamp >= this.now + 2 * MINUTE_MS && this.canReschedule(post);
    await this.applyCommand(command, isMoved ? canMove : !post.isPosted, () =>
      Object.assign(post, { profileId, timestamp, snoozeCount: isMoved ? 0 : post.snoozeCount }),
    );
  }

  async snooze(index: number, count: number) {
    const post = this.getPost(index);
    for (let attempt = 0; post && attempt < count; attempt += 1) {
      const command = snoozePost(this.scope, post.id, new Date(post.timestamp));
      await this.applyCommand(command, post.snoozeCount < 10 && this.canReschedule(post), () => {
        post.timestamp = Math.max(this.now, post.timestamp) + 15 * MINUTE_MS;
        post.snoozeCount += 1;
      });
    }
  }

  async swap(firstIndex: number, secondIndex: number) {
    const [first, second] = [this.getPost(firstIndex), this.getPost(secondIndex)];
    if (first && second) {
      const isPermitted = [first, second].every(
        (post) => !post.isPosted && post.timestamp >= this.now + 2 * MINUTE_MS,
      );
      await this.applyCommand(swapPostTimes(this.scope, first.id, second.id), isPermitted, () => {
        [first.timestamp, second.timestamp] = [second.timestamp, first.timestamp];
        first.snoozeCount = second.snoozeCount = 0;
      });
    }
  }

  async markAsPosted(index: number) {
    const post = this.getPost(index);
    if (post) {
      await this.applyCommand(markPostAsPosted(this.scope, post.id), !post.isPosted, () => {
        post.isPosted = true;
      });
    }
  }

  async delete(index: number) {
    const post = this.getPost(index);
    if (post) {
      await deletePost(this.scope, post.id);
      this.posts = this.posts.filter((other) => other !== post);
    }
  }

  /** Replaces the profile with a new one, so that one always exists. */
  async removeProfile(profileIndex: number) {
    const index = profileIndex % this.profileIds.length;
    await removeProfile(this.scope, this.profileIds[index]);
    this.posts = this.posts.filter((post) => post.profileId !== this.profileIds[index]);
    this.profileIds[index] = await addTestProfile(this.scope, `replacement${index}`);
  }

  async setPermission(isGranted: boolean) {
    this.scope.services.reminders.system.permission = isGranted ? "granted" : "denied";
    this.scope.services.lifecycle.emitForeground();
  }

  async advanceClock(minutes: number) {
    advanceClock(this.scope, minutes);
    this.scope.services.reminders.fireDueReminders();
    this.scope.services.lifecycle.emitForeground();
  }

  async restart(losesReminders: boolean) {
    this.stop();
    if (losesReminders) {
      this.scope.services.reminders.system.pending.clear();
    }
    this.scope = await restartScope(this.scope);
    this.stopSynchronizer = (await startSynchronizer(this.scope)).stop;
  }

  stop() {
    this.stopSynchronizer();
  }

  async checkInvariants() {
    await waitForSynchronization();
    const { services, store, owner } = this.scope;
    const data = store.getState();
    const actualPosts = data.posts.map(({ id, profileId, scheduledAt, snoozeCount, status }) => ({
      id,
      profileId,
      timestamp: Date.parse(scheduledAt),
      snoozeCount,
      isPosted: status === "posted",
    }));
    expect(actualPosts).toEqual(this.posts);

    const expectedTimes = Object.fromEntries(
      this.posts
        .filter((post) => this.isScheduled(post))
        .map((post) => [post.id, new Date(post.timestamp).toISOString()]),
    );
    // No other reminder exists, and with the permission none is missing.
    expect(expectedTimes).toMatchObject(getPendingTimes(this.scope));
    if (services.reminders.system.permission === "granted") {
      expect(getPendingTimes(this.scope)).toEqual(expectedTimes);
    }

    const dueIds = this.posts
      .filter((post) => !post.isPosted && !this.isScheduled(post))
      .map((post) => post.id);
    expect(dueIds).toEqual(expect.arrayContaining([...services.reminders.system.delivered.keys()]));
    expect(services.appBadge.count).toBe(dueIds.length);

    // Equal lists also prove that no two posts share a file.
    const storedImages = await services.imageFiles.listImages(owner.id);
    expect(storedImages.sort()).toEqual(listQueueImages(data).sort());
  }
}

const index = fc.nat(200);
const minutesAhead = fc.oneof(fc.integer({ min: -5, max: 20 }), fc.integer({ min: 2, max: 5000 }));

function defineStep(name: keyof QueueSimulation, ...parameters: fc.Arbitrary<unknown>[]) {
  return fc.tuple(fc.constant(name), ...parameters);
}

const step = fc.oneof(
  defineStep("add", index, minutesAhead, fc.constant(1)),
  defineStep("add", index, minutesAhead, fc.integer({ min: 2, max: 20 })),
  defineStep("add", index, minutesAhead, fc.constant(20)),
  defineStep("copy", index, index, minutesAhead),
  defineStep("edit", index, index, fc.option(minutesAhead), fc.boolean()),
  defineStep("snooze", index, fc.integer({ min: 1, max: 11 })),
  defineStep("swap", index, index),
  defineStep("markAsPosted", index),
  defineStep("delete", index),
  defineStep("removeProfile", index),
  defineStep("setPermission", fc.boolean()),
  defineStep("advanceClock", fc.integer({ min: 1, max: 1500 })),
  defineStep("restart", fc.boolean()),
);

test("posts, reminders, the badge and images agree with the model after every step", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 60, size: "max" }),
    async (steps) => {
      const { scope, profileId } = await openQueueScope();
      const otherProfileIds = [
        await addTestProfile(scope, "shop"),
        await addTestProfile(scope, "trails"),
      ];
      const simulation = new QueueSimulation(scope, [profileId, ...otherProfileIds]);
      try {
        await simulation.restart(false);
        for (const [name, ...parameters] of steps) {
          await simulation[name](...parameters);
          await simulation.checkInvariants();
        }
      } finally {
        simulation.stop();
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});
