import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { InputFrame } from "./InputFrame";

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} tone="tertiary" />}
      trailing={
        inputProps.value !== "" && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t("common.clearSearch")}
            onPress={() => inputProps.onChangeText("")}
          />
        )
      }
      {...inputProps}
    />
  );
}
