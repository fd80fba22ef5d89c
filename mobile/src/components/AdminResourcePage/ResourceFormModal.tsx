import type { AdminResourceEndpoints } from "@hotcue/core/api/adminResource";
import { useState, type ReactElement, type ReactNode } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";
import FormModal from "@/src/components/FormModal";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import {
  pickChanges,
  type FieldDependencies,
} from "@/src/lib/forms/pickChanges";
import { useZodForm, type Form } from "@/src/lib/forms/useZodForm";

export type ResourceFormProps<Item, Values extends FieldValues, Output> = {
  /** The form validates with the body schema of `create`, also when it edits. */
  endpoints: AdminResourceEndpoints<z.ZodType<Item>, z.ZodType<Output, Values>>;
  /** Lower-case singular, as in "Add tier". */
  noun: string;
  /** `item` is null when adding. */
  getFormValues: (item: NoInfer<Item> | null) => NoInfer<DefaultValues<Values>>;
  renderFields: (
    form: NoInfer<Form<Values, Output>>,
    item: NoInfer<Item> | null,
  ) => ReactNode;
  fieldDependencies?: NoInfer<FieldDependencies<Output>>;
};

type Props<Item, Values extends FieldValues, Output> = ResourceFormProps<
  Item,
  Values,
  Output
> & {
  item: Item | null;
  onClose: () => void;
};

export default function ResourceFormModal<
  Item extends { id: string },
  Values extends FieldValues,
  Output extends FieldValues,
>({
  endpoints,
  noun,
  getFormValues,
  renderFields,
  fieldDependencies,
  item: latestItem,
  onClose,
}: Props<Item, Values, Output>): ReactElement {
  // A refetch can replace `latestItem` while the form is open.
  const [item] = useState(latestItem);
  const initialValues = getFormValues(item);
  const form = useZodForm(endpoints.create.body, initialValues);
  const createMutation = useEndpointMutation<AdminResourceEndpoints["create"]>(
    endpoints.create,
    { successMessage: `New ${noun} added` },
  );
  const updateMutation = useEndpointMutation<AdminResourceEndpoints["update"]>(
    endpoints.update,
    { successMessage: "Changes saved" },
  );

  function saveItem(body: Output): Promise<unknown> {
    return item
      ? updateMutation.mutateAsync({
          params: { id: item.id },
          body: pickChanges(initialValues, body, fieldDependencies),
        })
      : createMutation.mutateAsync({ body });
  }

  return (
    <FormModal
      title={`${item ? "Edit" : "Add"} ${noun}`}
      form={form}
      onSubmit={saveItem}
      onClose={onClose}
    >
      {renderFields(form, item)}
    </FormModal>
  );
}
