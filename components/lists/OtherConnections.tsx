import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import { useProfiles } from "@/lib/profiles/useProfiles";
import { usePersonSearch } from "@/lib/relations/usePersonSearch";

interface OtherConnectionsProps {
  handle: string;
  /** The profile whose own connection is already shown. */
  profileId: string;
  isFollower: boolean;
}

/** Names the owner's other profiles that are connected to the person. */
export function OtherConnections({
  handle,
  profileId,
  isFollower,
}: OtherConnectionsProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const person = usePersonSearch(handle)?.people.find((match) => match.handle === handle);
  const followerKey = isFollower ? "lists.action.alsoFollows" : "lists.action.follows";

  const connections = profiles.flatMap((profile) => {
    const relationship = person?.relationships.get(profile.id);
    if (profile.id === profileId || !(relationship?.isFollower || relationship?.isFollowed)) {
      return [];
    }
    const messageKey = relationship.isFollower ? followerKey : "lists.action.followedBy";
    return (
      <View key={profile.id} className="flex-row items-center gap-2">
        <Avatar handle={profile.handle} accent={profile.accent} size={22} />
        <Text variant="detail" tone="secondary" className="shrink">
          {t(messageKey, { handle: profile.handle })}
        </Text>
      </View>
    );
  });

  return (
    connections.length > 0 && (
      <View className="max-w-full gap-1.5 self-center pb-1">{connections}</View>
    )
  );
}
