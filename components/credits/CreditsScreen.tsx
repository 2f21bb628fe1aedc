import type { ReactElement } from "react";
import { FlatList } from "react-native";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import { useTw } from "@/hooks/useTheme";
import { creditSections } from "@/lib/media/creditSections";
import CreditRow from "./CreditRow";

export default function CreditsScreen(): ReactElement {
  const tw = useTw();
  return (
    <Screen title="Credits" scroll={false}>
      <FlatList
        data={creditSections()}
        keyExtractor={({ title }) => title}
        initialNumToRender={4}
        contentContainerStyle={tw`gap-3 px-4 pb-6`}
        renderItem={({ item }) => (
          <RowGroup title={item.title}>
            {item.works.map((work, index) => (
              <CreditRow key={index} {...work} />
            ))}
          </RowGroup>
        )}
      />
    </Screen>
  );
}
