import checkIcon from "@iconify-icons/material-symbols/check-rounded";
import type { ReactElement } from "react";
import { Icon } from "@/ui/Icon";
import { IncrementalList } from "@/ui/IncrementalList";
import type { OverlayControlProps } from "@/ui/Overlay";
import { Row, RowGroup, type RowProps } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";

const ITEMS_PER_BATCH = 12;
const MIN_FULL_HEIGHT_ITEM_COUNT = 10;

export interface MenuItem extends Pick<RowProps, "detail" | "icon" | "leading" | "disabled"> {
  label: string;
  onPress: () => void;
  /** Set on every item of a single-choice menu. */
  selected?: boolean;
  destructive?: boolean;
}

interface MenuProps extends OverlayControlProps {
  title: string;
  eyebrow?: string;
  items: readonly MenuItem[];
}

/** A sheet of actions or options, which closes when one is chosen. */
export function Menu({ items, ...sheetProps }: MenuProps): ReactElement {
  return (
    <Sheet {...sheetProps} hasCloseButton={items.length >= MIN_FULL_HEIGHT_ITEM_COUNT}>
      <RowGroup>
        <IncrementalList batchSize={ITEMS_PER_BATCH}>
          {items.map(({ label, onPress, selected, destructive, ...rowProps }, index) => (
            <Row
              key={index}
              title={label}
              role={selected === undefined ? "button" : "radio"}
              aria-checked={selected}
              color={destructive ? "error" : undefined}
              trailing={selected && <Icon icon={checkIcon} color="accent" />}
              haptic="selection"
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
              {...rowProps}
            />
          ))}
        </IncrementalList>
      </RowGroup>
    </Sheet>
  );
}
