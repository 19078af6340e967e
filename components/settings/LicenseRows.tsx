import licenseIcon from "@iconify-icons/material-symbols/description-outline-rounded";
import packagesIcon from "@iconify-icons/material-symbols/code-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import notices from "@/assets/licenses.json";
import type { IconSource } from "@/ui/Icon";
import { Row, RowGroup } from "@/ui/Row";
import { ListSheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

interface LegalText {
  title: string;
  icon: IconSource;
  packageCount: number;
  paragraphs: readonly string[];
}

export function LicenseRows(): ReactElement {
  const { t } = useTranslation("settings");
  const [openText, setOpenText] = useState<LegalText | null>(null);
  const legalTexts: LegalText[] = [
    {
      title: t("about.packages"),
      icon: packagesIcon,
      packageCount: notices.packages.length,
      paragraphs: notices.packages.map(({ name, license, copyright }) =>
        `${name} · ${license}\n${copyright ?? ""}`.trim(),
      ),
    },
    ...notices.licenses.map(({ id, text }) => ({
      title: id,
      icon: licenseIcon,
      packageCount: notices.packages.filter(({ license }) => license.includes(id)).length,
      paragraphs: text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, " ").trim()),
    })),
  ];
  return (
    <RowGroup label={t("about.licensesTitle")}>
      {legalTexts.map((legalText) => (
        <Row
          key={legalText.title}
          chevron
          icon={legalText.icon}
          title={legalText.title}
          detail={t("about.packageCount", { count: legalText.packageCount })}
          onPress={() => setOpenText(legalText)}
        />
      ))}
      {openText && (
        <ListSheet
          isOpen
          onClose={() => setOpenText(null)}
          title={openText.title}
          data={[...openText.paragraphs.entries()]}
          keyExtractor={([index]) => String(index)}
          renderItem={({ item: [, paragraph] }) => <Text variant="detail">{paragraph}</Text>}
          gap={spacing.sm}
        />
      )}
    </RowGroup>
  );
}
