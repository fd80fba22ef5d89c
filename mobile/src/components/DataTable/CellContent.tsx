import type { ReactNode } from "react";
import AppText from "@/src/components/AppText";
import type { TextVariant } from "@/src/constants/typography";

type Props = { variant: TextVariant; children: ReactNode };

export default function CellContent({ variant, children }: Props): ReactNode {
  const content = children ?? "";
  if (typeof content !== "string" && typeof content !== "number")
    return content;
  return (
    <AppText variant={variant} color="text">
      {content === "" ? "—" : content}
    </AppText>
  );
}
