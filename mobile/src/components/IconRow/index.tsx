import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Icon, { type IconName } from "@/src/components/Icon";
import Row from "@/src/components/Row";
import type { ColorName } from "@/src/constants/colors";
import type { TextVariant } from "@/src/constants/typography";

type Props = {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
  variant?: TextVariant;
};

export default function IconRow({
  icon,
  text,
  iconColor = "textSecondary",
  variant = "secondary",
}: Props): ReactElement {
  return (
    <Row>
      <Icon
        name={icon}
        size={variant === "secondary" ? 16 : 18}
        color={iconColor}
      />
      <AppText variant={variant} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
