import { MAX_PAGE_SIZE } from "@hotcue/core/api/paging";
import { adminTierEndpoints, type Tier } from "@hotcue/core/api/tiers";
import {
  adminUserEndpoints,
  userInputSchema,
  type AdminUser,
  type UserInput,
} from "@hotcue/core/api/users";
import { USER_ROLE_LABELS } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import Divider from "@/src/components/Divider";
import FormModal from "@/src/components/FormModal";
import MemberActionButtons, {
  type MemberAction,
} from "@/src/components/MemberActionButtons";
import ExpiryField from "@/src/components/MemberDialog/ExpiryField";
import QueryState from "@/src/components/QueryState";
import SelectField from "@/src/components/SelectField";
import TextField from "@/src/components/TextField";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { pickChanges } from "@/src/lib/forms/pickChanges";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import {
  listLabelOptions,
  listRecordOptions,
  type Option,
} from "@/src/lib/ui/options";

type Props = {
  /** Undefined when adding. */
  member?: AdminUser;
  /** Available only while the form has no unsaved input, since another dialog replaces this one. */
  onSelectAction?: (action: MemberAction) => void;
  onClose: () => void;
};

function listTierOptions(tiers: Tier[], member?: AdminUser): Option[] {
  const options = listRecordOptions(tiers);
  return member?.tierId && !tiers.some(({ id }) => id === member.tierId)
    ? [
        ...options,
        { value: member.tierId, label: `${member.tierName} (removed)` },
      ]
    : options;
}

export default function MemberFormModal({
  member,
  onSelectAction,
  onClose,
}: Props): ReactElement {
  const form = useZodForm(userInputSchema, {
    email: member?.email ?? "",
    displayName: member?.displayName ?? "",
    tierId: member?.tierId ?? null,
    expiresAt: member?.expiresAt ?? null,
    role: member?.role ?? "member",
  });
  const { control } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  const tiersQuery = useEndpointQuery(adminTierEndpoints.list, {
    query: { limit: MAX_PAGE_SIZE },
  });
  const createMutation = useEndpointMutation(adminUserEndpoints.create, {
    successMessage: "New member added",
  });
  const updateMutation = useEndpointMutation(adminUserEndpoints.update, {
    successMessage: "Changes saved",
  });

  function saveMember(values: UserInput): Promise<AdminUser> {
    return member
      ? updateMutation.mutateAsync({
          params: { id: member.id },
          // The server clears a past expiry date when it receives `tierId` without `expiresAt`.
          body: pickChanges(member, values, { tierId: "expiresAt" }),
        })
      : createMutation.mutateAsync({ body: values });
  }

  return (
    <FormModal
      title={member ? "Edit member" : "Add member"}
      form={form}
      onSubmit={saveMember}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="off"
        hint={
          member && dirtyFields.email
            ? "A new address signs their devices out."
            : "They sign in with this address."
        }
      />
      <QueryState query={tiersQuery} isInline>
        {({ items }) => (
          <SelectField
            control={control}
            name="tierId"
            label="Tier"
            hint={
              items.length === 0
                ? "Add a tier under Tiers to activate members."
                : undefined
            }
            nullLabel="No tier"
            options={listTierOptions(items, member)}
          />
        )}
      </QueryState>
      <ExpiryField control={control} name="expiresAt" />
      <SelectField
        control={control}
        name="role"
        label="Role"
        hint="Staff scan at the door. Admins also manage the venue."
        options={listLabelOptions(USER_ROLE_LABELS)}
      />
      {member && onSelectAction && (
        <>
          <Divider />
          <MemberActionButtons
            member={member}
            blockedReason={isDirty ? "Unsaved changes" : null}
            onSelect={onSelectAction}
          />
        </>
      )}
    </FormModal>
  );
}
