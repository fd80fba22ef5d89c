import { useFocusEffect } from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PageBackground from "@/src/components/PageBackground";
import HeaderBar from "@/src/components/Screen/HeaderBar";
import OfflineBanner from "@/src/components/Screen/OfflineBanner";
import { RevealViewContext } from "@/src/components/Screen/revealViewContext";
import TitleRow from "@/src/components/Screen/TitleRow";
import { contentWidths, spacing } from "@/src/constants/layout";
import { refreshProfile } from "@/src/lib/resources/profile";
import { useScreenPlacement } from "@/src/lib/ui/navigation";
import { useLayout } from "@/src/lib/ui/useLayout";
import { usePullToRefresh } from "@/src/lib/ui/usePullToRefresh";

type Props = {
  title?: string;
  /** The main button, beside the title. */
  action?: ReactNode;
  /** Buttons before `action`, or below the title on a phone. */
  secondaryActions?: ReactNode;
  /** Stays at the bottom while the body scrolls. */
  footer?: ReactNode;
  width?: keyof typeof contentWidths;
  /** Pass false when the body scrolls by itself, as `PagedList` does. */
  isScrollable?: boolean;
  children: ReactNode;
};

export default function Screen({
  title,
  action,
  secondaryActions,
  footer,
  width = "narrow",
  isScrollable = true,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasPermanentDrawer, sidePadding } = useLayout();
  const hasTabBar = useScreenPlacement() === "tab" && !hasPermanentDrawer;
  const refreshProps = usePullToRefresh();
  const scrollerRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  useFocusEffect(refreshProfile);

  function revealView(view: View | null): void {
    if (bodyRef.current)
      view?.measureLayout(bodyRef.current, (_, y) =>
        scrollerRef.current?.scrollTo({ y, animated: false }),
      );
  }

  const columnStyle = [
    styles.column,
    { maxWidth: contentWidths[width], paddingHorizontal: sidePadding },
  ];
  const body = (
    <View
      ref={bodyRef}
      role="main"
      style={[columnStyle, isScrollable ? styles.section : styles.fill]}
    >
      <TitleRow
        title={title}
        action={action}
        secondaryActions={secondaryActions}
      />
      {children}
    </View>
  );

  return (
    <PageBackground>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          {
            marginBottom: hasTabBar ? 0 : insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingTop: insets.top + spacing.md,
          },
        ]}
      >
        <View style={[columnStyle, styles.section]}>
          {!hasPermanentDrawer && <HeaderBar />}
          <OfflineBanner />
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollerRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={<RefreshControl {...refreshProps} />}
          >
            <RevealViewContext value={revealView}>{body}</RevealViewContext>
          </ScrollView>
        ) : (
          body
        )}
        {footer ? (
          <View style={[columnStyle, styles.footer]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: "center", gap: spacing.md, width: "100%" },
  section: { paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingTop: spacing.sm,
  },
});
