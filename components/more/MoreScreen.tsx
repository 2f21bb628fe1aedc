import { router } from "expo-router";
import type { ReactElement } from "react";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ReadyRow from "./ReadyRow";

export default function MoreScreen(): ReactElement {
  return (
    <Screen tab title="More">
      <RowGroup title="Before the hunt">
        <ReadyRow />
        <Row icon="map" tile="orange" title="Where I hunt" onPress={() => router.push("/where-i-hunt")} />
      </RowGroup>
      <RowGroup title="This app" note="Free, with no ads. Check your state's or province's rules before you hunt.">
        <Row icon="settings" tile="gray" title="Settings" onPress={() => router.push("/settings")} />
        <Row icon="ribbon" tile="purple" title="Credits" onPress={() => router.push("/credits")} />
      </RowGroup>
    </Screen>
  );
}
