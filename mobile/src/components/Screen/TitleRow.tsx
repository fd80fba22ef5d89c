import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";
import { CONTROL_HEIGHT } from "@/src/constants/layout";
import { useAppNavigation, useScreenPlacement } from "@/src/lib/navigation";
import { useLayout } from "@/src/lib/useLayout";

type Props = { title: string | undefined; actions: ReactNode };

export default function TitleRow({
  title,
  actions,
}: Props): ReactElement | null {
  const { goBack } = useAppNavigation();
  const { hasPermanentDrawer } = useLayout();
  // The permanent drawer replaces the header bar, which otherwise holds the back button.
  const hasBackButton = useScreenPlacement() === "hidden" && hasPermanentDrawer;
  if (!title && !actions && !hasBackButton) return null;
  return (
    <Row isWrapping justify="space-between">
      <Row style={[styles.shrinking, hasPermanentDrawer && styles.tall]}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label="Go back"
            color="purple"
            size={24}
            onPress={goBack}
          />
        )}
        {title ? (
          <AppText
            variant={hasPermanentDrawer ? "hero" : "pageTitle"}
            style={styles.shrinking}
          >
            {title}
          </AppText>
        ) : null}
      </Row>
      {actions ? <Row isWrapping>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  tall: { minHeight: CONTROL_HEIGHT },
});
