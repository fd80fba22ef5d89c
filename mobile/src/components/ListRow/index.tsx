import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import Row from "@/src/components/Row";
import Touchable from "@/src/components/Touchable";
import { MIN_TARGET_SIZE } from "@/src/constants/layout";

type Props = {
  title: string;
  subtitle?: string | null;
  /** Makes the whole row a button with a chevron; `children` must then hold no button. */
  onPress?: () => void;
  /** Trailing badges or buttons. */
  children?: ReactNode;
};

export default function ListRow({
  title,
  subtitle,
  onPress,
  children,
}: Props): ReactElement {
  const row = (
    <Row style={styles.row}>
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {children}
      {onPress && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable role="button" onPress={onPress}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
  text: { flex: 1, gap: 1 },
});
