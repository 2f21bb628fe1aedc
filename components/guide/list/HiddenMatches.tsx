import type { Match } from "@duck/core/guide/search";
import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import { ROSTER, type Group } from "@/content/roster";
import { GROUP_NAMES } from "./groups";

type Props = { hidden: Match[]; group: Group; onShow(): void };

export default function HiddenMatches({ hidden, group, onShow }: Props): ReactElement {
  const [first, second] = hidden;
  const what = first && !second ? ROSTER[first.id].name : `${hidden.length} matches`;
  return (
    <Notice mood="info" text={`The ${GROUP_NAMES[group].one} filter hides ${what}.`}>
      <Button look="plain" label="Show all groups" onPress={onShow} />
    </Notice>
  );
}
