import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { choicesOf, QUESTIONS, wordsFor, type QuestionId } from "@duck/core/identify/questions";
import { pictureOf } from "@duck/core/identify/pictures";
import Plate from "@/components/drawings/Plate";
import Heading from "@/components/ui/Heading";
import Tap from "@/components/ui/Tap";
import Text from "@/components/ui/Text";
import { useTw } from "@/hooks/useTheme";
import { useTextScale } from "@/lib/platform/textSize";

type Props = { question: QuestionId; onAnswer(choice: string): void };

/** The least width of a picture answer at the usual text size, in points. */
const TILE = 96;

export default function QuestionGrid({ question, onAnswer }: Props): ReactElement {
  const tw = useTw();
  const room = (useWindowDimensions().width - 24) / useTextScale();
  const choices = choicesOf(question);
  const columns = Math.max(1, Math.min(Math.floor(room / TILE), choices.length > 6 || room < 330 ? 3 : 2));
  const inRows = columns === 1;
  return (
    <View style={tw`gap-3 mt-auto`}>
      <View aria-live="polite">
        <Heading kind="label">{QUESTIONS[question].ask}</Heading>
      </View>
      <View style={tw`flex-row flex-wrap -m-1`}>
        {choices.map((choice) => (
          <View key={`${question} ${choice}`} style={[tw`p-1`, { width: `${100 / columns}%` }]}>
            <Tap
              testID="answer"
              label={wordsFor({ question, choice })}
              onPress={() => onAnswer(choice)}
              style={[tw`grow rounded-2xl bg-card border border-line overflow-hidden`, inRows && tw`flex-row`]}
            >
              <View style={inRows && tw`w-24 justify-center bg-plate`}>
                <Plate {...pictureOf(question, choice)} />
              </View>
              <View style={[tw`grow justify-center px-1.5 py-2`, inRows && tw`flex-1 px-3`]}>
                <Text kind={columns === 2 ? "small" : "caption"} style={!inRows && tw`text-center`}>
                  {wordsFor({ question, choice })}
                </Text>
              </View>
            </Tap>
          </View>
        ))}
      </View>
    </View>
  );
}
