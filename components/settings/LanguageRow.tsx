import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { SheetOption } from "@/components/ui/SheetOption";
import { useAction } from "@/components/ui/useAction";
import { LANGUAGE_NAMES, LANGUAGES } from "@/lib/i18n/languages";
import { useLanguageControl } from "@/lib/settings/LanguageContext";
import { type LanguageSetting, resolveLanguage } from "@/lib/settings/languageSetting";

function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { setting, systemLanguage, changeSetting } = useLanguageControl();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const selection = useAction(async (nextSetting: LanguageSetting) => {
    await changeSetting(nextSetting);
    onClose();
  }, setErrorMessage);

  return (
    <Sheet title={t("settings.language.title")} onClose={onClose}>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <View role="radiogroup" aria-label={t("settings.language.title")} className="gap-1.5">
        <SheetOption
          role="radio"
          label={t("settings.language.system")}
          description={LANGUAGE_NAMES[systemLanguage]}
          isSelected={setting === "system"}
          onPress={() => selection.run("system")}
        />
        {LANGUAGES.map((language) => (
          <SheetOption
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            isSelected={setting === language}
            onPress={() => selection.run(language)}
          />
        ))}
      </View>
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { setting, systemLanguage } = useLanguageControl();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon="language-outline"
        title={t("settings.language.title")}
        value={LANGUAGE_NAMES[resolveLanguage(setting, systemLanguage)]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
