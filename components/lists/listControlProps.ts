import type { Profile } from "@/lib/profiles/records";
import type { ListView, VisibleRows } from "@/lib/relations/listView";

/** What the controls and messages around a list's rows know about it. */
export interface ListControlProps {
  profile: Profile;
  view: ListView;
  visible: VisibleRows;
  onChangeOptions(changes: Partial<ListView>): void;
}
