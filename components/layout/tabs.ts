import plannerIcon from "@iconify-icons/material-symbols/account-tree-outline-rounded";
import plannerFilledIcon from "@iconify-icons/material-symbols/account-tree-rounded";
import progressIcon from "@iconify-icons/material-symbols/checklist-rounded";
import mapIcon from "@iconify-icons/material-symbols/map-outline-rounded";
import mapFilledIcon from "@iconify-icons/material-symbols/map-rounded";
import settingsIcon from "@iconify-icons/material-symbols/settings-outline-rounded";
import settingsFilledIcon from "@iconify-icons/material-symbols/settings-rounded";
import type { TabName } from "@/context/navigation";
import type { IconSource } from "@/ui/Icon";

export const TABS: readonly { name: TabName; icon: IconSource; selectedIcon: IconSource }[] = [
  { name: "planner", icon: plannerIcon, selectedIcon: plannerFilledIcon },
  { name: "map", icon: mapIcon, selectedIcon: mapFilledIcon },
  { name: "progress", icon: progressIcon, selectedIcon: progressIcon },
  { name: "settings", icon: settingsIcon, selectedIcon: settingsFilledIcon },
];

export interface TabNavigationProps {
  selectedTab: TabName;
  onSelectTab: (tab: TabName) => void;
}
