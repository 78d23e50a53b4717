import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/Sheet";
import { SheetIcon } from "@/components/ui/SheetIcon";
import { Text } from "@/components/ui/Text";
import type { ProgressOptions } from "@/lib/backup/progress";
import { useFormatter } from "@/lib/i18n/FormatterContext";

interface Task {
  title: string;
  controller: AbortController;
}

function ProgressSheet({ task, fraction }: { task: Task; fraction: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <Sheet
      illustration={<SheetIcon name="archive-outline" />}
      title={task.title}
      message={t("settings.keepOpen")}
      // A tap that only keeps the screen awake must not cancel a minute of work.
      onClose={() => {}}
    >
      <View className="gap-2 py-2">
        <ProgressBar fraction={fraction} label={task.title} />
        <Text isNumeric variant="label" tone="secondary" className="text-center">
          {formatPercent(fraction)}
        </Text>
      </View>
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={() => task.controller.abort()}
      />
    </Sheet>
  );
}

interface ProgressSheetControl {
  /** The screen must render this. */
  progressSheet: ReactNode;
  /** Shows the sheet while `operation` runs. Resolves to null when the owner has cancelled it. */
  runWithProgress<Result>(
    title: string,
    operation: (options: ProgressOptions) => Promise<Result>,
  ): Promise<Result | null>;
}

export function useProgressSheet(): ProgressSheetControl {
  const [task, setTask] = useState<Task | null>(null);
  // Whole percentages, so that thousands of files cause at most 100 renders.
  const [percent, setPercent] = useState(0);

  return {
    progressSheet: task && <ProgressSheet task={task} fraction={percent / 100} />,
    async runWithProgress(title, operation) {
      const controller = new AbortController();
      setPercent(0);
      setTask({ title, controller });
      try {
        return await operation({
          signal: controller.signal,
          onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
        });
      } catch (error) {
        if (controller.signal.aborted) {
          return null;
        }
        throw error;
      } finally {
        setTask(null);
      }
    },
  };
}
