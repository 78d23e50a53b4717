import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import type { FileFailure } from "@/lib/import/errors";
import { MAX_FILE_MEGABYTES, MAX_TOTAL_MEGABYTES } from "@/lib/import/limits";
import type { Profile } from "@/lib/profiles/records";
import { useProfiles } from "@/lib/profiles/useProfiles";

interface RetryProps {
  profile: Profile;
  onRetry(profile: Profile): void;
}

function MismatchBanner({
  ownerHandle,
  profile,
  onRetry,
}: RetryProps & { ownerHandle: string }): ReactNode {
  const { t } = useTranslation();
  const exportProfile = useProfiles().find(({ handle }) => handle === ownerHandle);
  const handles = { ownerHandle, handle: profile.handle };
  const title = t("importing.mismatch.title");

  if (exportProfile === undefined) {
    return (
      <Banner
        tone="danger"
        title={title}
        message={t("importing.mismatch.unknownProfile", handles)}
        action={{
          label: t("importing.mismatch.edit"),
          onPress: () => router.navigate(`/accounts/${profile.id}`),
        }}
      />
    );
  }
  const action = {
    label: t("importing.mismatch.retry", handles),
    onPress: () => onRetry(exportProfile),
  };
  // The owner came back from editing the handle.
  if (exportProfile.id === profile.id) {
    return <Banner tone="success" message={t("importing.mismatch.resolved")} action={action} />;
  }
  return (
    <Banner
      tone="danger"
      title={title}
      message={t("importing.mismatch.knownProfile", handles)}
      action={action}
    />
  );
}

export function FailureBanner({
  failure,
  ...retryProps
}: RetryProps & { failure: FileFailure }): ReactNode {
  const { t } = useTranslation();
  if (failure.code === "handle_mismatch") {
    return <MismatchBanner ownerHandle={failure.ownerHandle} {...retryProps} />;
  }
  const { code, fileName } = failure;
  let message: string;
  if (fileName !== null) {
    message = t(`importing.errors.${code}.message`, { fileName, limit: MAX_FILE_MEGABYTES });
  } else if (code === "file_too_large") {
    message = t("importing.errors.totalTooLarge", { limit: MAX_TOTAL_MEGABYTES });
  } else if (code === "conflicting_lists") {
    message = t("importing.errors.differentDates");
  } else {
    message = t("importing.errors.notAnExport");
  }
  return <Banner tone="danger" title={t(`importing.errors.${code}.title`)} message={message} />;
}
