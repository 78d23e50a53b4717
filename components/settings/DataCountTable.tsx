import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { OwnerData } from "@/lib/storage/ownerData";

const ROW_CLASSES = "flex-row items-center gap-2 px-4 py-1.5";
const CELL_CLASSES = "min-w-16 text-right";

const ROWS = [
  { name: "profiles", getCount: (data: OwnerData) => data.profiles.length },
  { name: "imports", getCount: (data: OwnerData) => data.importCounts.length },
  {
    name: "queuedPosts",
    getCount: (data: OwnerData) => data.posts.filter((post) => post.status !== "posted").length,
  },
  {
    name: "postedPosts",
    getCount: (data: OwnerData) => data.posts.filter((post) => post.status === "posted").length,
  },
] as const;

interface DataColumn {
  title: string;
  data: OwnerData;
}

/** Compares record counts. The last column is emphasized. */
export function DataCountTable({ columns }: { columns: DataColumn[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  return (
    <RowGroup>
      <View aria-hidden className={`justify-end ${ROW_CLASSES}`}>
        {columns.map(({ title }) => (
          <Text key={title} variant="badge" tone="tertiary" className={CELL_CLASSES}>
            {title}
          </Text>
        ))}
      </View>
      {ROWS.map(({ name, getCount }) => (
        <View key={name} accessible className={ROW_CLASSES}>
          <Text className="flex-1">{t(`settings.counts.${name}`)}</Text>
          {columns.map(({ title, data }, index) => (
            <Text
              key={title}
              isNumeric
              aria-label={`${title}: ${getCount(data)}`}
              variant="label"
              tone={index === columns.length - 1 ? "primary" : "tertiary"}
              className={CELL_CLASSES}
            >
              {formatNumber(getCount(data))}
            </Text>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}
