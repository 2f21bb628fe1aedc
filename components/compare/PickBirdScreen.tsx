import { askedView } from "@duck/core/guide/compare";
import { lookalikesOf, matchingView } from "@duck/core/guide/lookalikes";
import { searchSpecies } from "@duck/core/guide/search";
import { isSpeciesId, VIEW_LABELS } from "@duck/core/guide/views";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import BirdPicture from "@/components/guide/BirdPicture";
import NotFoundScreen from "@/components/shell/NotFoundScreen";
import EmptyState from "@/components/ui/EmptyState";
import Row from "@/components/ui/Row";
import Screen from "@/components/ui/Screen";
import SearchBox from "@/components/ui/SearchBox";
import { ROSTER, type SpeciesId } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { birdLabel } from "./birdLabel";
import { useLargeText } from "@/hooks/useLargeText";

/** Picks the second bird of a comparison. The first one's lookalikes lead the list. */
export default function PickBirdScreen(): ReactElement {
  const tw = useTw();
  const stacked = useLargeText();
  const [query, setQuery] = useState("");
  const { a, view: asked } = useLocalSearchParams();
  if (!isSpeciesId(a)) return <NotFoundScreen />;

  const view = askedView(a, asked);
  const lookalikes = lookalikesOf(a, view).map(({ id }) => id);
  const { matches } = searchSpecies(query);
  const leading = query.trim() === "" ? [...lookalikes, a] : [];
  const ids = [...new Set([...leading, ...matches.map(({ id }) => id)])];

  const detailOf = (id: SpeciesId): string | undefined => {
    if (id === a) return ROSTER[a].views.map((each) => VIEW_LABELS[each]).join(" / ");
    return lookalikes.includes(id) ? "Lookalike" : matches.find((match) => match.id === id)?.reason;
  };

  return (
    <Screen
      title="Compare with…"
      subtitle={birdLabel({ id: a, view })}
      scroll={false}
      actions={
        <SearchBox
          label="Find a bird to compare"
          placeholder="Search"
          value={query}
          onChange={setQuery}
          style={tw`flex-1`}
        />
      }
    >
      <FlatList
        data={ids}
        keyExtractor={(id) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow pb-4`}
        ListEmptyComponent={
          <EmptyState icon="search" title="No bird by that name" message="Try fewer letters, or a nickname." />
        }
        renderItem={({ item: id }) => (
          <Row
            title={ROSTER[id].name}
            detail={detailOf(id)}
            trailing={stacked ? null : undefined}
            leading={
              !stacked && (
                <View style={tw`w-24 rounded-xl overflow-hidden`}>
                  <BirdPicture id={id} view={matchingView(id, view)} thumb />
                </View>
              )
            }
            onPress={() => router.dismissTo(`/compare/${a}/${id}?view=${view}`)}
          />
        )}
      />
    </Screen>
  );
}
