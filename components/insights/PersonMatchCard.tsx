import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Profile } from "@/lib/profiles/records";
import { useProfiles } from "@/lib/profiles/useProfiles";
import type { PersonMatch, SearchResults } from "@/lib/relations/personSearch";
import { getRelationshipName, type Relationship } from "@/lib/relations/relationship";

const NO_RELATIONSHIP: Relationship = { isFollower: false, isFollowed: false };

const STATUS_TONES = {
  mutual: "success",
  fan: "accent",
  nonFollower: "warning",
  none: "secondary",
  noData: "secondary",
  searching: "secondary",
  unreadable: "secondary",
} as const;

export interface SelectedConnection {
  profile: Profile;
  handle: string;
  relationship: Relationship;
}

interface PersonMatchCardProps {
  person: PersonMatch;
  profileStatuses: SearchResults["profileStatuses"];
  onSelect(connection: SelectedConnection): void;
}

/** One person, with a row for each of the owner's profiles. A row opens the action sheet. */
export function PersonMatchCard({
  person: { handle, relationships },
  profileStatuses,
  onSelect,
}: PersonMatchCardProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();

  function renderProfileRow(profile: Profile): ReactNode {
    const relationship = relationships.get(profile.id) ?? NO_RELATIONSHIP;
    const searchStatus =
      profileStatuses.get(profile.id) ?? (profile.lastImportAt === null ? "noData" : "searching");
    const status = searchStatus === "searched" ? getRelationshipName(relationship) : searchStatus;
    return (
      <Touchable
        key={profile.id}
        disabled={searchStatus !== "searched"}
        className="min-h-11 flex-row items-center gap-2.5 px-3.5"
        onPress={() => onSelect({ profile, handle, relationship })}
      >
        <Avatar handle={profile.handle} accent={profile.accent} size={26} />
        <Text variant="detail" tone="secondary" numberOfLines={1} className="flex-1">
          @{profile.handle}
        </Text>
        <Badge tone={STATUS_TONES[status]} label={t(`insights.search.statuses.${status}`)} />
      </Touchable>
    );
  }

  return (
    <Card className="mb-2.5">
      <View className="flex-row items-center gap-3 px-3.5 py-3">
        <Avatar handle={handle} size={36} />
        <Text role="heading" variant="row" className="flex-1">
          {handle}
        </Text>
      </View>
      <Divider />
      <View className="py-1">{profiles.map(renderProfileRow)}</View>
    </Card>
  );
}
