import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import ButtonRow from "@/src/components/ButtonRow";
import Row from "@/src/components/Row";
import BackButton from "@/src/components/Screen/BackButton";
import { CONTROL_HEIGHT } from "@/src/constants/layout";
import { useScreenPlacement } from "@/src/lib/ui/navigation";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props = {
  title: string | undefined;
  action: ReactNode;
  secondaryActions: ReactNode;
};

export default function TitleRow({
  title,
  action,
  secondaryActions,
}: Props): ReactElement | null {
  const { hasPermanentDrawer, isCompact } = useLayout();
  // The permanent drawer replaces the header bar, which otherwise holds the back button.
  const hasBackButton = useScreenPlacement() === "hidden" && hasPermanentDrawer;
  if (!title && !action && !hasBackButton) return null;
  return (
    <>
      <Row isWrapping>
        <Row style={[styles.heading, hasPermanentDrawer && styles.tall]}>
          {hasBackButton && <BackButton />}
          {title ? (
            <AppText
              variant={hasPermanentDrawer ? "hero" : "pageTitle"}
              style={styles.title}
            >
              {title}
            </AppText>
          ) : null}
        </Row>
        {!isCompact && secondaryActions}
        {action}
      </Row>
      {isCompact && secondaryActions ? (
        <ButtonRow>{secondaryActions}</ButtonRow>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, minWidth: 120 },
  title: { flexShrink: 1 },
  tall: { minHeight: CONTROL_HEIGHT },
});
