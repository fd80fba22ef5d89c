import {
  memberImportEndpoint,
  type ImportReport,
} from "@hotcue/core/api/memberImport";
import { formatCount } from "@hotcue/core/labels";
import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useState, type ReactElement } from "react";
import ImportInstructions from "@/src/app/(admin)/members/ImportInstructions";
import ImportPreview from "@/src/app/(admin)/members/ImportPreview";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import Dialog from "@/src/components/Dialog";
import IconRow from "@/src/components/IconRow";
import LoadingState from "@/src/components/LoadingState";
import Notice from "@/src/components/Notice";
import { callEndpoint } from "@/src/lib/api/client";
import { getErrorMessage } from "@/src/lib/api/errors";
import type { PickedFile } from "@/src/lib/api/upload";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { showToast } from "@/src/lib/ui/toast";

type Props = { onClose: () => void };

function countChanges({ createdCount, updatedCount }: ImportReport): number {
  return createdCount + updatedCount;
}

export default function ImportDialog({ onClose }: Props): ReactElement {
  const preview = useMutation({
    mutationFn: (file: PickedFile) =>
      callEndpoint(memberImportEndpoint, { query: { dryRun: "true" }, file }),
  });
  const importMutation = useEndpointMutation(memberImportEndpoint, {
    onSuccess: (result) => {
      onClose();
      showToast(`${formatCount(countChanges(result), "member")} imported`);
    },
  });
  const [pickerFailureMessage, setPickerFailureMessage] = useState<string>();
  const { data: report, variables: file } = preview;
  const isImportable = report?.errorCount === 0 && countChanges(report) > 0;

  async function chooseFile(): Promise<void> {
    setPickerFailureMessage(undefined);
    // No type filter: Android and Windows report CSV files under several unrelated media types.
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0]) return;
    importMutation.reset();
    preview.mutate(assets[0]);
  }

  function requestClose(): void {
    if (!importMutation.isPending) onClose();
  }

  const footer = (
    <>
      <Notice
        tone="danger"
        message={
          pickerFailureMessage ??
          (importMutation.error && getErrorMessage(importMutation.error))
        }
      />
      <ButtonRow>
        <Button
          label={file ? "Choose another file" : "Choose file"}
          variant={isImportable ? "secondary" : "primary"}
          isDisabled={preview.isPending || importMutation.isPending}
          isOnlineOnly
          onPress={() =>
            chooseFile().catch(() =>
              setPickerFailureMessage(
                "That file couldn't be opened. Save it to this device, then choose it again.",
              ),
            )
          }
        />
        {isImportable && file && (
          <Button
            label={`Import ${formatCount(countChanges(report), "member")}`}
            isOnlineOnly
            // The notice above shows a rejection.
            onPress={() =>
              importMutation
                .mutateAsync({ query: {}, file })
                .catch(() => undefined)
            }
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Dialog title="Import members" footer={footer} onClose={requestClose}>
      {file ? (
        <IconRow icon="file-text" variant="bodyStrong" text={file.name} />
      ) : (
        <ImportInstructions />
      )}
      {preview.isPending && <LoadingState />}
      <Notice
        tone="danger"
        message={preview.error && getErrorMessage(preview.error)}
      />
      {report && <ImportPreview report={report} />}
    </Dialog>
  );
}
