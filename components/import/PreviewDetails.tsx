import { fromUnixTime } from "date-fns/fromUnixTime";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { ImportPreview } from "@/lib/import/importPreview";
import type { Profile } from "@/lib/profiles/records";

interface PreviewDetailsProps {
  profile: Profile;
  preview: ImportPreview;
}

export function PreviewDetails({ profile, preview }: PreviewDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { dateRange, pendingActionCount, relations } = preview;
  const formatFollowDate = (timestamp?: number): string =>
    timestamp === undefined ? t("importing.preview.noDate") : formatDate(fromUnixTime(timestamp));
  const footnote =
    profile.lastImportAt === null
      ? t("importing.preview.firstImport")
      : t("importing.preview.replacement", { date: formatDate(profile.lastImportAt) });

  return (
    <Section title={t("importing.preview.details")} footnote={footnote}>
      <RowGroup>
        <Row title={t("importing.preview.oldest")} value={formatFollowDate(dateRange?.oldest)} />
        <Row title={t("importing.preview.newest")} value={formatFollowDate(dateRange?.newest)} />
        {relations.exportedAt !== null && (
          <Row title={t("importing.preview.exported")} value={formatDate(relations.exportedAt)} />
        )}
        {pendingActionCount > 0 && (
          <Row
            title={t("importing.preview.pendingActions")}
            description={t("importing.preview.pendingActionsHint")}
            value={formatNumber(pendingActionCount)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
