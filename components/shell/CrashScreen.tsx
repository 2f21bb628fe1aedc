import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { useTw } from "@/hooks/useTheme";

export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const tw = useTw();
  return (
    <View style={tw`flex-1 bg-ground`}>
      <EmptyState icon="warning-outline" title="This screen failed to open" message="What you saved is still here.">
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
