import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Row from "@/src/components/Row";

type Props = { children: ReactNode };

/** Buttons that share the full width, and stack when their labels do not fit. */
export default function ButtonRow({ children }: Props): ReactElement {
  return (
    <Row isWrapping>
      {Children.map(children, (child) =>
        child ? <View style={styles.cell}>{child}</View> : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: "100%", minWidth: "40%" },
});
