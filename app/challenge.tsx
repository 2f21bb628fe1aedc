import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import ChallengeScreen from "@/components/cards/ChallengeScreen";

export default function ChallengeRoute(): ReactElement {
  return <ChallengeScreen params={useLocalSearchParams()} />;
}
