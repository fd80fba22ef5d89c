import { formatNumber } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Row from "@/src/components/Row";
import { spacing } from "@/src/constants/layout";
import type { Pager } from "@/src/lib/api/paging";

type Props = {
  pager: Pager;
  rowCount: number;
  totalRowCount: number | undefined;
  onPageChange: () => void;
};

export default function PagerRow({
  pager: { rowOffset, showPreviousPage, showNextPage },
  rowCount,
  totalRowCount,
  onPageChange,
}: Props): ReactElement {
  const totalText =
    totalRowCount === undefined ? "" : ` of ${formatNumber(totalRowCount)}`;

  function renderButton(label: string, showPage?: () => void): ReactElement {
    return (
      <Button
        label={label}
        variant="secondary"
        isDisabled={!showPage}
        onPress={() => {
          showPage?.();
          onPageChange();
        }}
      />
    );
  }

  return (
    <Row>
      <AppText
        variant="secondary"
        aria-live="polite"
        style={styles.range}
      >{`${rowOffset + 1} – ${rowOffset + rowCount}${totalText}`}</AppText>
      {renderButton("Previous", showPreviousPage)}
      {renderButton("Next", showNextPage)}
    </Row>
  );
}

const styles = StyleSheet.create({
  range: { flex: 1, paddingLeft: spacing.sm },
});
