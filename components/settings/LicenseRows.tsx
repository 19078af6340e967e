import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import notices from "@/assets/licenses.json";
import { Row, RowGroup } from "@/ui/Row";
import { ListSheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

interface LegalText {
  title: string;
  paragraphs: readonly string[];
}

export function LicenseRows(): ReactElement {
  const { t } = useTranslation("settings");
  const [openText, setOpenText] = useState<LegalText | null>(null);
  const legalTexts: LegalText[] = [
    {
      title: t("about.packages"),
      paragraphs: notices.packages.map(({ name, license, copyright }) =>
        `${name} · ${license}\n${copyright ?? ""}`.trim(),
      ),
    },
    ...notices.licenses.map(({ id, text }) => ({
      title: id,
      paragraphs: text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, " ").trim()),
    })),
  ];
  return (
    <RowGroup label={t("about.licensesTitle")}>
      {legalTexts.map((legalText) => (
        <Row key={legalText.title} chevron title={legalText.title} onPress={() => setOpenText(legalText)} />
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
