import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/src/components/AppText";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";
import { colors, shadows } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props = {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling body. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet on a phone and a centred dialog on a wider screen. It is open while mounted. */
export default function Dialog({
  title,
  onClose,
  footer,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS can fail to present a modal while another one animates out.
      animationType={Platform.OS === "ios" ? "none" : "fade"}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          isCompact && styles.sheetBackdrop,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <View
          style={[
            styles.panel,
            isCompact
              ? [styles.sheet, { paddingBottom: insets.bottom }]
              : styles.centered,
          ]}
        >
          <Row style={styles.header}>
            <AppText variant="cardTitle" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="x"
              label="Close"
              color="textSecondary"
              size={22}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: "center",
    backgroundColor: colors.backdrop,
    flex: 1,
    justifyContent: "center",
  },
  sheetBackdrop: { justifyContent: "flex-end" },
  panel: {
    backgroundColor: colors.surface,
    borderRadius: radii.xl,
    boxShadow: shadows.raised,
    flexShrink: 1,
    width: "100%",
  },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  centered: { marginBottom: spacing.xl, maxWidth: 560 },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  body: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
