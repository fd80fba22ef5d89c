import {
  adminUserEndpoints,
  userInputSchema,
  type AdminUser,
} from "@hotcue/core/api/users";
import { formatUserName } from "@hotcue/core/labels";
import {
  getRenewalBaseDate,
  listExpiryOptions,
} from "@hotcue/core/rules/membershipChange";
import { formatDate } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import FormModal from "@/src/components/FormModal";
import ExpiryField from "@/src/components/MemberDialog/ExpiryField";
import Notice from "@/src/components/Notice";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const renewalSchema = userInputSchema.pick({ expiresAt: true });

type Props = { member: AdminUser; onClose: () => void };

export default function RenewalModal({ member, onClose }: Props): ReactElement {
  const baseDate = getRenewalBaseDate(member.expiresAt, useVenueTime());
  const form = useZodForm(renewalSchema, {
    expiresAt: listExpiryOptions(baseDate)[0]?.value,
  });
  const mutation = useEndpointMutation(adminUserEndpoints.update, {
    successMessage: "Membership renewed",
  });
  return (
    <FormModal
      title={`Renew ${formatUserName(member)}`}
      form={form}
      submitLabel="Renew"
      onSubmit={(body) =>
        mutation.mutateAsync({ params: { id: member.id }, body })
      }
      onClose={onClose}
    >
      <AppText>
        {baseDate === member.expiresAt
          ? `The new period is added to the current one, which ends on ${formatDate(baseDate, "withYear")}.`
          : "The new period starts today."}
      </AppText>
      <ExpiryField
        control={form.control}
        name="expiresAt"
        baseDate={baseDate}
      />
      {member.status === "suspended" && (
        <Notice
          tone="warning"
          message="Renewing does not lift the suspension."
        />
      )}
    </FormModal>
  );
}
