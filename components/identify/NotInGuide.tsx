import { useState, type ReactElement } from "react";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Icon from "@/components/ui/Icon";

const OTHERS = {
  Coot: "Slate gray, with a white chicken bill and lobed toes in place of webs.",
  Grebes: "Lobed toes, almost no tail, and a pointed or chicken-like bill.",
  "Loons and cormorants": "Loons have a dagger bill. Cormorants have a hooked bill and webs joining all four toes.",
  Hybrids: "Marks of two species on one bird, most often mallard with black duck, mottled duck or pintail.",
  "Other waterfowl": "Mexican duck, Eurasian wigeon, mute swan, Steller's and spectacled eiders, and farm ducks.",
};

export default function NotInGuide(): ReactElement {
  const [open, setOpen] = useState(false);
  const title = "It may not be a duck, or not in this guide";
  return (
    <RowGroup>
      <Row
        title={title}
        label={`${title}. ${open ? "Hide" : "Show"} what else it could be`}
        trailing={<Icon name={open ? "chevron-up" : "chevron-down"} size={20} tone="edge" />}
        onPress={() => setOpen(!open)}
      />
      {open && Object.entries(OTHERS).map(([name, marks]) => <Row key={name} title={name} detail={marks} />)}
    </RowGroup>
  );
}
