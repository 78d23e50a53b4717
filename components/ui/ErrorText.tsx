import type { ReactNode } from "react";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** A validation message, shown under the control that it concerns. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="detail" tone="danger">
      {message}
    </Text>
  );
}
