import type { ReactElement } from "react";
import { Switch } from "react-native-paper";
import ListRow from "@/src/components/ListRow";
import { colors } from "@/src/constants/colors";

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export default function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: Props): ReactElement {
  return (
    <ListRow title={label} subtitle={hint}>
      <Switch
        aria-label={label}
        color={colors.action}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={12}
      />
    </ListRow>
  );
}
