import type { ReactElement } from "react";
import { findRegions, flywaysName, regionName } from "@duck/core/guide/places";
import EmptyState from "@/components/ui/EmptyState";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { REGIONS } from "@/content/regions";

type Props = { query: string; chosen?: string; onPick(code: string): void };

const COUNTRIES = { US: "United States", CA: "Canada" };

export default function RegionList({ query, chosen, onPick }: Props): ReactElement {
  const found = findRegions(query);
  if (found.length === 0) {
    return <EmptyState icon="search" title="No such state or province" message="Try its first few letters." />;
  }
  return (
    <>
      {Object.entries(COUNTRIES).map(([country, title]) => {
        const codes = found.filter((code) => code.startsWith(country));
        return (
          codes.length > 0 && (
            <RowGroup key={country} title={title}>
              {codes.map((code) => (
                <Row
                  key={code}
                  role="radio"
                  title={regionName(code)}
                  detail={flywaysName(REGIONS[code]!.flyways)}
                  selected={code === chosen}
                  trailing={code === chosen ? <Icon name="checkmark-circle" tone="accent" /> : null}
                  onPress={() => onPick(code)}
                />
              ))}
            </RowGroup>
          )
        );
      })}
    </>
  );
}
