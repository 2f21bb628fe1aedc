import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useTw } from "@/hooks/useTheme";
import Heading from "./Heading";
import Text from "./Text";

type Props = { title?: string; note?: string; children: ReactNode };

/** Rows on one card, with a line between them. */
export default function RowGroup({ title, note, children }: Props): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`gap-2`}>
      {title !== undefined && (
        <Heading kind="caption" tone="muted" style={tw`px-4 pt-2 uppercase tracking-wide`}>
          {title}
        </Heading>
      )}
      <View style={tw`rounded-2xl bg-card border border-line overflow-hidden`}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && tw`border-t border-line`}>
            {row}
          </View>
        ))}
      </View>
      {note !== undefined && (
        <Text kind="small" tone="muted" style={tw`px-4`}>
          {note}
        </Text>
      )}
    </View>
  );
}
