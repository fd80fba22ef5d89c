import { useEffect, type ReactElement } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
} from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import Row from "@/src/components/Row";
import { colors, shadows } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { useLayout } from "@/src/lib/ui/useLayout";

/** Keeps the header bar usable while a toast shows. */
const HEADER_CLEARANCE = 69;

const SUCCESS_DURATION_MS = 3000;
const FAILURE_DURATION_MS = 6000;

function Toast({ message, position }: MessageComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isSuccess = message.type === "success";

  // The library's own `autoHide` timer keeps running after an unmount.
  useEffect(() => {
    const timer = setTimeout(
      hideMessage,
      isSuccess ? SUCCESS_DURATION_MS : FAILURE_DURATION_MS,
    );
    return (): void => clearTimeout(timer);
  }, [message, isSuccess]);

  return (
    <Pressable
      onPress={hideMessage}
      style={[
        styles.container,
        position === "top"
          ? { marginTop: insets.top + HEADER_CLEARANCE }
          : { marginBottom: insets.bottom + spacing.xl },
      ]}
    >
      <Row
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: isSuccess ? colors.success : colors.danger },
        ]}
      >
        <Icon
          name={isSuccess ? "check-circle" : "alert-circle"}
          size={20}
          color="textInverse"
        />
        <AppText
          variant="bodyStrong"
          color="textInverse"
          style={styles.message}
        >
          {message.message}
        </AppText>
      </Row>
    </Pressable>
  );
}

/** Displays the messages of `showToast`. */
export default function ToastHost(): ReactElement {
  const { hasPermanentDrawer } = useLayout();
  // The library animates on the native driver only, which browsers lack.
  return (
    <FlashMessage
      position={hasPermanentDrawer ? "bottom" : "top"}
      animated={Platform.OS !== "web"}
      autoHide={false}
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: "center",
    maxWidth: 480,
    paddingHorizontal: spacing.md,
    width: "100%",
  },
  toast: {
    borderRadius: radii.md,
    boxShadow: shadows.raised,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});
