import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { useRestore } from "@/lib/use-restore";

/** The two ways past the setup, for someone who already has a plan. */
export function ReturningUser(): ReactNode {
  const { restore, error } = useRestore();
  return (
    <View className="w-full items-center">
      <View className="max-w-full flex-row flex-wrap justify-center">
        <Button variant="plain" label="Sign in" onPress={() => router.push("/sign-in")} />
        <Button variant="plain" label="Restore from an export" onPress={restore} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
