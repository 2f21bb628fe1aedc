import { isSpeciesId } from "@duck/core/guide/views";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import SpeciesScreen from "@/components/guide/species/SpeciesScreen";
import NotFoundScreen from "@/components/shell/NotFoundScreen";

export default function SpeciesRoute(): ReactElement {
  const { id, view } = useLocalSearchParams<{ id: string; view?: string }>();
  return isSpeciesId(id) ? <SpeciesScreen key={`${id}/${view}`} id={id} firstView={view} /> : <NotFoundScreen />;
}
