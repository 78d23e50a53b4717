import { type Href, router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Sheet } from "@/components/ui/Sheet";
import { SheetOption } from "@/components/ui/SheetOption";
import type { Profile } from "@/lib/profiles/records";

import { openEditor } from "./navigation";

function PlanningSheet({ profile, onClose }: { profile: Profile; onClose(): void }): ReactNode {
  const { t } = useTranslation();

  function openRoute(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet title={t("queue.planning.title")} message={`@${profile.handle}`} onClose={onClose}>
      <SheetOption
        icon="time-outline"
        label={t("queue.planning.postingTimes")}
        description={t("queue.planning.postingTimesHint")}
        onPress={() => openRoute(`/posting-times/${profile.id}`)}
      />
      <SheetOption
        icon="pricetags-outline"
        label={t("queue.planning.hashtagSets")}
        description={t("queue.planning.hashtagSetsHint")}
        onPress={() => openRoute(`/hashtag-sets/${profile.id}`)}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

interface QueueHeaderProps {
  profile: Profile;
  scheduledCount: number;
}

export function QueueHeader({ profile, scheduledCount }: QueueHeaderProps): ReactNode {
  const { t } = useTranslation();
  const [isPlanningOpen, setIsPlanningOpen] = useState(false);

  return (
    <>
      <ScreenHeader
        title={t("common.tabs.queue")}
        subtitle={t("queue.scheduledCount", { count: scheduledCount })}
        actions={
          <>
            <IconButton
              icon="options-outline"
              label={t("queue.planning.title")}
              onPress={() => setIsPlanningOpen(true)}
            />
            <IconButton
              icon="duplicate-outline"
              label={t("queue.addSeveral")}
              onPress={() => router.navigate("/bulk-add")}
            />
            <IconButton
              variant="primary"
              icon="add"
              label={t("queue.add")}
              onPress={() => openEditor()}
            />
          </>
        }
      />
      {isPlanningOpen && (
        <PlanningSheet profile={profile} onClose={() => setIsPlanningOpen(false)} />
      )}
    </>
  );
}
