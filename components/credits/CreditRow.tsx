import type { ReactElement } from "react";
import { Linking, View } from "react-native";
import CreditLine from "@/components/guide/CreditLine";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import type { CreditedWork } from "@/lib/media/acknowledgments";
import { useTw } from "@/hooks/useTheme";

export default function CreditRow({ title, note, credit }: CreditedWork): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`px-4 pt-3 pb-2`}>
      <Text kind="label">{title}</Text>
      {note !== undefined && <Text kind="small">{note}</Text>}
      <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
        <View style={tw`grow shrink basis-44`}>
          <CreditLine credit={credit} />
        </View>
        <Tap
          role="link"
          label={`Source of ${title}, by ${credit.author}`}
          onPress={() => Linking.openURL(credit.source)}
          style={tw`justify-center`}
        >
          <Text kind="small" style={tw`underline`}>
            Source
          </Text>
        </Tap>
      </View>
    </View>
  );
}
