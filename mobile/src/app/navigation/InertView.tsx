import { useDrawerStatus } from "@react-navigation/drawer";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props = { children: ReactNode };

// The navigators keep hidden content mounted, where a browser's Tab key would still reach it.
function InertView({
  isInert,
  children,
}: Props & { isInert: boolean }): ReactElement {
  // react-native-web forwards `inert`, which React Native's types lack.
  return (
    <View {...{ inert: isInert }} style={styles.fill}>
      {children}
    </View>
  );
}

export function InertUnlessFocused({ children }: Props): ReactElement {
  return <InertView isInert={!useIsFocused()}>{children}</InertView>;
}

/** Makes `children` inert while a sliding drawer has `status`. */
export function InertWhileDrawer({
  status,
  children,
}: Props & { status: "open" | "closed" }): ReactElement {
  const { hasPermanentDrawer } = useLayout();
  return (
    <InertView isInert={useDrawerStatus() === status && !hasPermanentDrawer}>
      {children}
    </InertView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
