import { useState, type ReactElement } from "react";
import { readChallenge } from "@duck/core/cards/address";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";
import ChallengeRun from "./ChallengeRun";
import { leaveToCards } from "./leaveToCards";

const REFUSALS = {
  "unknown-version": {
    icon: "arrow-up-circle-outline",
    title: "Update to play",
    message: "This challenge was dealt by another version of the app. Update, or start a new one from Cards.",
  },
  broken: {
    icon: "unlink-outline",
    title: "This link is incomplete",
    message: "Ask for the link again, or start a new challenge from Cards.",
  },
} as const;

export default function ChallengeScreen({ params }: { params: Record<string, unknown> }): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const challenge = readChallenge(params);
  if (typeof challenge === "string") {
    return (
      <Screen title="Challenge" onBack={leaveToCards}>
        <EmptyState {...REFUSALS[challenge]} />
      </Screen>
    );
  }
  return (
    <ChallengeRun
      key={[attempt, challenge.seed, ...challenge.filter].join()}
      challenge={challenge}
      onReplay={() => setAttempt(attempt + 1)}
    />
  );
}
