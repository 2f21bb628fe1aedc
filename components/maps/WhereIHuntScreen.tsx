import { useState, type ReactElement } from "react";
import { placeOfRegion, regionName } from "@duck/core/guide/places";
import { goBack } from "@/components/ui/BackButton";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import SearchBox from "@/components/ui/SearchBox";
import { REGIONS } from "@/content/regions";
import { useTw } from "@/hooks/useTheme";
import { home, useHome } from "@/stores/home";
import FlywayPicker from "./FlywayPicker";
import RegionList from "./RegionList";

export default function WhereIHuntScreen(): ReactElement {
  const tw = useTw();
  const region = useHome((state) => state.value.region);
  /** Undefined while the list of states and provinces is closed. */
  const [query, setQuery] = useState<string>();

  if (query !== undefined) {
    const pick = (code: string): void => {
      void home.update(() => placeOfRegion(code));
      setQuery(undefined);
    };
    return (
      <Screen
        key="regions"
        title="State or province"
        onBack={() => setQuery(undefined)}
        actions={
          <SearchBox
            label="Search states and provinces"
            placeholder="Search"
            value={query}
            onChange={setQuery}
            style={tw`flex-1`}
          />
        }
      >
        <RegionList query={query} chosen={region} onPick={pick} />
      </Screen>
    );
  }

  const inTwoFlyways = REGIONS[region ?? ""]?.flyways.length === 2;
  return (
    <Screen title="Where I hunt" actions={<Button grow label="Done" onPress={goBack} />}>
      <RowGroup
        note={
          region && inTwoFlyways
            ? `${regionName(region)} lies in two flyways. If you hunt only one side, leave on Pacific for the west or Central for the east.`
            : "Each bird’s page then says when it is there."
        }
      >
        <Row
          title="State or province"
          detail={region ? regionName(region) : "None picked"}
          onPress={() => setQuery("")}
        />
        {region !== undefined && (
          <Row
            title="Use flyways only"
            trailing={null}
            onPress={() => void home.update(({ flyways }) => ({ flyways }))}
          />
        )}
      </RowGroup>
      <Card title="Flyways">
        <FlywayPicker />
      </Card>
    </Screen>
  );
}
