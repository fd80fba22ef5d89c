import type { ReactElement } from "react";
import IconButton from "@/src/components/IconButton";
import { useAppNavigation } from "@/src/lib/ui/navigation";

export default function BackButton(): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label="Go back"
      color="purple"
      size={24}
      onPress={goBack}
    />
  );
}
