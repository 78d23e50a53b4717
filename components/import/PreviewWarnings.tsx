import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import type { ImportPreview } from "@/lib/import/importPreview";

interface PreviewWarningsProps {
  handle: string;
  preview: ImportPreview;
}

export function PreviewWarnings({ handle, preview }: PreviewWarningsProps): ReactNode {
  const { t } = useTranslation();
  const { warnings, lowRetention, mayLackLastShard, isOlderThanSnapshot } = preview;
  const warningNames = [
    ...(lowRetention ? (["lowRetention"] as const) : []),
    ...(mayLackLastShard ? (["fullLastShard"] as const) : []),
    ...(isOlderThanSnapshot ? (["olderExport"] as const) : []),
    ...warnings,
  ];

  return warningNames.map((name) => (
    <Banner
      key={name}
      tone={name === "skipped_entries" ? "accent" : "warning"}
      title={t(`importing.warnings.${name}.title`)}
      message={t(`importing.warnings.${name}.message`, {
        handle,
        retainedCount: lowRetention?.retainedCount ?? 0,
        previousCount: lowRetention?.previousCount ?? 0,
      })}
    />
  ));
}
