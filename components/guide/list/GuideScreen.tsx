import { likelyFirst, placeName } from "@duck/core/guide/places";
import { searchSpecies, type Match } from "@duck/core/guide/search";
import { router } from "expo-router";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Notice from "@/components/ui/Notice";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import SearchBox from "@/components/ui/SearchBox";
import SwitchRow from "@/components/ui/SwitchRow";
import { GROUPS, ROSTER, type Group } from "@/content/roster";
import { useTw } from "@/hooks/useTheme";
import { useLargeText } from "@/hooks/useLargeText";
import { useHome, type Home } from "@/stores/home";
import BirdInHandButton from "./BirdInHandButton";
import GroupChips from "./GroupChips";
import GroupHeading from "./GroupHeading";
import HiddenMatches from "./HiddenMatches";
import SpeciesRow from "./SpeciesRow";
import WhereIHuntButton from "./WhereIHuntButton";

/** A bird, or the heading of a group. */
type Item = Match | Group;

function underHeadings(matches: Match[]): Item[] {
  return GROUPS.flatMap((group) => {
    const members = matches.filter(({ id }) => ROSTER[id].group === group);
    return members.length > 0 ? [group, ...members] : [];
  });
}

function byLikelihood(matches: Match[], home: Home): Item[] {
  const ids = matches.map(({ id }) => id);
  return likelyFirst(ids, home).map((id) => ({ id }));
}

export default function GuideScreen(): ReactElement {
  const tw = useTw();
  const largeText = useLargeText();
  const home = useHome((state) => state.value);
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState<Group>();
  const [likely, setLikely] = useState(true);
  const list = useRef<FlatList<Item>>(null);
  const scrolled = useRef(false);

  const { matches, view, note } = searchSpecies(query);
  const searching = query.trim() !== "";
  const place = placeName(home);
  const shown = matches.filter(({ id }) => !group || ROSTER[id].group === group);
  const hidden = searching ? matches.filter((match) => !shown.includes(match)) : [];
  const browsing = place && likely ? byLikelihood(shown, home) : underHeadings(shown);

  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, group, home]);

  const header = (
    <View style={tw`gap-2 px-4 pb-2`}>
      {note !== undefined && <Notice mood="warn" text={note} />}
      {group && hidden.length > 0 && <HiddenMatches hidden={hidden} group={group} onShow={() => setGroup(undefined)} />}
      {place !== undefined && !searching && (
        <RowGroup>
          <SwitchRow title="Likely birds first" detail={place} value={likely} onChange={setLikely} />
        </RowGroup>
      )}
    </View>
  );

  return (
    <Screen
      tab
      title="Guide"
      scroll={false}
      corner={<WhereIHuntButton />}
      bar={<GroupChips value={group} onChange={setGroup} />}
      actions={
        <>
          <SearchBox label="Search birds" placeholder="Search" value={query} onChange={setQuery} style={tw`flex-1`} />
          {!(largeText && searching) && <BirdInHandButton />}
        </>
      }
    >
      {/* Not FlashList: it measures rows before each paint, which costs more than recycling saves on 40. */}
      <FlatList<Item>
        ref={list}
        data={searching ? shown : browsing}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <GroupHeading group={item} />
          ) : (
            <SpeciesRow id={item.id} view={view} reason={item.reason} />
          )
        }
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={3}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        ListHeaderComponent={header}
        ListEmptyComponent={
          matches.length > 0 ? null : (
            <EmptyState icon="search" title="No bird by that name" message="Try fewer letters, or a nickname.">
              <Button look="plain" label="Go by what you see" onPress={() => router.push("/identify")} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
