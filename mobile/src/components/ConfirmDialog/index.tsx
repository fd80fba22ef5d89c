import { useState, type ReactElement, type ReactNode } from "react";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import Dialog from "@/src/components/Dialog";
import Notice from "@/src/components/Notice";
import { getErrorMessage } from "@/src/lib/api/errors";
import { useAsyncAction } from "@/src/lib/ui/useAsyncAction";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The dialog closes when this resolves and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();
  const { runAction, isRunning } = useAsyncAction(async () => {
    setErrorMessage(undefined);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  function requestClose(): void {
    if (!isRunning) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={requestClose}
      footer={
        <>
          <Notice tone="danger" message={errorMessage} />
          <ButtonRow>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={requestClose}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              isDisabled={isConfirmDisabled}
              isLoading={isRunning}
              onPress={runAction}
            />
          </ButtonRow>
        </>
      }
    >
      <AppText>{message}</AppText>
      {children}
    </Dialog>
  );
}
