import type { ReactElement } from "react";
import { LEVEL, levelAt, placeName, type Place } from "@duck/core/guide/places";
import type { Candidate } from "@duck/core/identify/ranking";
import Heading from "@/components/ui/Heading";
import Notice from "@/components/ui/Notice";
import Text from "@/components/ui/Text";
import CandidateCard from "./CandidateCard";

type Props = { birds: Candidate[]; place: Place; month: number };

export default function ShortList({ birds, place, month }: Props): ReactElement {
  const [first, second] = birds;
  if (!first || !second) {
    return <Notice text="Nothing to go on yet. Get the bird into better light, then take back an answer below." />;
  }
  const hasPlace = placeName(place) !== undefined;
  return (
    <>
      <Heading kind="label">Closest matches</Heading>
      {first.misfits.length > 1 ? (
        <Notice mood="warn" text="No bird here fits well. Look over your answers, or it may be a hybrid." />
      ) : (
        <Text kind="small" tone="muted">
          A short list, not a verdict. Check the marks on your bird.
        </Text>
      )}
      {birds.map((bird) => (
        <CandidateCard
          key={bird.id}
          bird={bird}
          rival={bird === first ? second : first}
          leads={bird === first}
          rareHere={hasPlace && levelAt(bird.id, place, month) < LEVEL.uncommon}
        />
      ))}
    </>
  );
}
