import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { IncompleteSelection } from "@/lib/import/errors";

function KeptFiles({ code, fileName, listFiles }: IncompleteSelection): ReactNode {
  const { t } = useTranslation();
  const title = t(`importing.missing.${code}`);
  useAnnouncement(title);

  return (
    <>
      <Banner tone="warning" title={title} message={t("importing.missing.message", { fileName })} />
      <Section title={t("importing.missing.files")} footnote={t("importing.missing.footnote")}>
        <RowGroup>
          <Row
            icon="document-outline"
            title={fileName}
            trailing={<Badge tone="warning" label={t("importing.missing.badge")} />}
          />
          {listFiles.map((file, index) => (
            <Row
              key={index}
              icon="document-text-outline"
              title={file.name}
              trailing={<Icon name="checkmark-circle" tone="success" />}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function MissingFileNotice({ selection }: { selection: IncompleteSelection }): ReactNode {
  const { t } = useTranslation();
  if (selection.listFiles.length === 0) {
    return (
      <Banner
        tone="danger"
        title={t("importing.errors.noLists.title")}
        message={t("importing.errors.noLists.message")}
      />
    );
  }
  return <KeptFiles {...selection} />;
}
