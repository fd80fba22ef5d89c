import { ticketEndpoints, type Ticket } from "@hotcue/core/api/tickets";
import { useState, type ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Dialog from "@/src/components/Dialog";
import Notice from "@/src/components/Notice";
import TextField from "@/src/components/TextField";
import { RefusalError } from "@/src/lib/api/errors";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useFormSubmit } from "@/src/lib/forms/useFormSubmit";
import type { Form } from "@/src/lib/forms/useZodForm";
import { showToast } from "@/src/lib/ui/toast";

type Props = {
  ticket: Ticket;
  form: Form<{ email: string }>;
  onClose: () => void;
};

/** The first submission shows the address for confirmation; the second sends the ticket. */
export default function TransferDialog({
  ticket,
  form,
  onClose,
}: Props): ReactElement {
  const transferMutation = useEndpointMutation(ticketEndpoints.transfer);
  const [recipientEmail, setRecipientEmail] = useState<string>();
  const isConfirming = recipientEmail !== undefined;

  async function sendTicket(email: string): Promise<void> {
    try {
      await transferMutation.mutateAsync({
        params: { id: ticket.id },
        body: { email },
      });
    } catch (error) {
      if (error instanceof RefusalError && error.field === "email")
        setRecipientEmail(undefined);
      throw error;
    }
    onClose();
    showToast(`Ticket sent to ${email}`);
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    ({ email }) =>
      isConfirming ? sendTicket(email) : setRecipientEmail(email),
  );

  return (
    <Dialog
      title={isConfirming ? "Is this address right?" : "Send to a friend"}
      onClose={() => {
        if (!isSubmitting) onClose();
      }}
      footer={
        <>
          <Notice tone="danger" message={errorMessage} />
          <Button
            label={isConfirming ? "Send ticket" : "Continue"}
            isLoading={isSubmitting}
            isOnlineOnly
            onPress={submitForm}
          />
          {/* Takes the position of "Continue", so that a double tap cannot send the ticket. */}
          {isConfirming && (
            <Button
              label="Change address"
              variant="secondary"
              isDisabled={isSubmitting}
              onPress={() => setRecipientEmail(undefined)}
            />
          )}
        </>
      }
    >
      {isConfirming ? (
        <>
          <AppText variant="price" align="center">
            {recipientEmail}
          </AppText>
          <Notice
            tone="warning"
            message="Your code for this ticket stops working at once, and you can't take the ticket back. Any refund goes to the person who bought it."
          />
        </>
      ) : (
        <>
          <AppText>{`Give away one ticket for ${ticket.event.title}.`}</AppText>
          <TextField
            control={form.control}
            name="email"
            label="Friend's e-mail"
            hint="They get an e-mail with a link to the ticket. They don't need to be a member or install the app."
            inputMode="email"
            autoFocus
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </Dialog>
  );
}
