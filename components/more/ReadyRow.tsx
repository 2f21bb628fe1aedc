import { router } from "expo-router";
import type { ReactElement } from "react";
import Row from "@/components/ui/Row";
import { useReadiness } from "@/hooks/useReadiness";
import { describeReadiness, isAllStored } from "@/lib/deck/readiness";
import { toast } from "@/lib/toast";

const TITLE = "Ready for no signal";

export default function ReadyRow(): ReactElement {
  const { readiness, repair } = useReadiness();
  if (!readiness) return <Row title={TITLE} icon="cloud-offline" detail="Checking this device…" />;

  const detail = describeReadiness(readiness);
  if (isAllStored(readiness)) return <Row title={TITLE} icon="checkmark-circle" detail={detail} />;

  const fix = async (): Promise<void> => {
    if (readiness.guide && readiness.calls) router.navigate("/cards");
    else if (!(await repair())) toast("info", "Not saved yet. Keep the app open where you have a signal.");
  };
  return <Row title={TITLE} icon="cloud-offline" tile="orange" detail={detail} onPress={fix} />;
}
