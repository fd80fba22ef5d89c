import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import CellContent from "@/src/components/DataTable/CellContent";

type Props = { note: string | null; children: ReactNode };

/** A cell value with a second line of detail. */
export default function AnnotatedCell({ note, children }: Props): ReactElement {
  return (
    <View style={styles.cell}>
      <CellContent variant="secondary">{children}</CellContent>
      {note ? <AppText variant="secondary">{note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { gap: 2 } });
