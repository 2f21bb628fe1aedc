import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import type { SpeciesId } from "@/content/roster";
import { useCall } from "@/hooks/useCall";
import { useTw } from "@/hooks/useTheme";
import { callOf } from "@/lib/media/bundled";

type Props = { id: SpeciesId; /** "plain" where the screen has another main action. */ look?: "primary" | "plain" };

export default function PlayCallButton({ id, look }: Props): ReactElement | null {
  const tw = useTw();
  const { playing, toggle } = useCall(id);
  if (!callOf(id)) return null;
  return (
    <Button
      look={look}
      style={tw`grow shrink`}
      icon={playing ? "pause" : "play"}
      label={playing ? "Pause call" : "Play call"}
      onPress={toggle}
    />
  );
}
