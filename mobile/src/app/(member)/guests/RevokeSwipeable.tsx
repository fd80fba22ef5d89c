import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { useIsOffline } from "@/src/stores/connectivity";

type Props = { onRevoke: () => void; children: ReactNode };

// Hidden from screen readers, which use the card's Revoke button.
function renderRevokeAction(): ReactElement {
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="slash" color="textInverse" size={22} />
      <AppText variant="label" color="textInverse">
        Revoke
      </AppText>
    </View>
  );
}

export default function RevokeSwipeable({
  onRevoke,
  children,
}: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOffline = useIsOffline();
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isOffline}
      overshootFriction={8}
      containerStyle={styles.container}
      renderRightActions={renderRevokeAction}
      onSwipeableWillOpen={onRevoke}
      onSwipeableOpen={() => swipeableRef.current?.close()}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The default would clip the card's shadow.
  container: { overflow: "visible" },
  action: {
    alignItems: "center",
    backgroundColor: colors.danger,
    borderRadius: radii.lg,
    gap: spacing.xs,
    justifyContent: "center",
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
