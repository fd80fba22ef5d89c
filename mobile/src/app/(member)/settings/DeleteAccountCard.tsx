import { useState, type ReactElement } from "react";
import DeleteAccountDialog from "@/src/app/(member)/settings/DeleteAccountDialog";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";

export default function DeleteAccountCard(): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card title="Leave Hotcue">
      <AppText variant="secondary">
        We remove your name and e-mail address. Orders and door logs stay,
        without your name.
      </AppText>
      <Button
        label="Delete account"
        icon="trash-2"
        variant="dangerOutline"
        isOnlineOnly
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </Card>
  );
}
