import type { ReactElement } from "react";
import {
  filterValuesSchema,
  type FilterValues,
  type SelectFilter,
} from "@/src/app/(admin)/logs/filterValues";
import DateField from "@/src/components/DateField";
import FormModal from "@/src/components/FormModal";
import SelectField from "@/src/components/SelectField";
import { useZodForm } from "@/src/lib/forms/useZodForm";

type Props = {
  values: FilterValues;
  selectFilters: SelectFilter[];
  onApply: (values: FilterValues) => void;
  onClose: () => void;
};

export default function FilterModal({
  values,
  selectFilters,
  onApply,
  onClose,
}: Props): ReactElement {
  const form = useZodForm(filterValuesSchema, values);
  return (
    <FormModal
      title="Filters"
      form={form}
      submitLabel="Apply"
      onSubmit={onApply}
      onClose={onClose}
    >
      {selectFilters.map((filter) => (
        <SelectField
          key={filter.name}
          {...filter}
          control={form.control}
          nullLabel="Any"
        />
      ))}
      <DateField
        control={form.control}
        name="from"
        label="First day"
        isClearable
      />
      <DateField
        control={form.control}
        name="to"
        label="Last day"
        hint="Days end at midnight, so a late night spans two."
        isClearable
      />
    </FormModal>
  );
}
