import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Divider from "@/src/components/Divider";

type Props = { children: ReactNode };

export default function DividedList({ children }: Props): ReactElement {
  return (
    <View style={styles.list}>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0 ? [child] : [<Divider key={index} />, child],
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
