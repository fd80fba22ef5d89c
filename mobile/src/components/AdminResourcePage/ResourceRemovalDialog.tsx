import type { AdminResourceEndpoints } from "@hotcue/core/api/adminResource";
import type { ReactElement } from "react";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";

type Props = {
  endpoint: AdminResourceEndpoints["remove"];
  /** Lower-case singular, as in "The tier was removed". */
  noun: string;
  id: string;
  name: string;
  /** Says what removing the record does. */
  message: string;
  onRemoved?: () => void;
  onClose: () => void;
};

export default function ResourceRemovalDialog({
  endpoint,
  noun,
  id,
  name,
  message,
  onRemoved,
  onClose,
}: Props): ReactElement {
  const removeMutation = useEndpointMutation(endpoint, {
    successMessage: `The ${noun} was removed`,
    onSuccess: onRemoved,
  });
  return (
    <ConfirmDialog
      title={`Remove ${name}?`}
      message={message}
      confirmLabel="Remove"
      isDestructive
      onConfirm={() => removeMutation.mutateAsync({ params: { id } })}
      onClose={onClose}
    />
  );
}
