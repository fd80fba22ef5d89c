import { Picker } from "@react-native-picker/picker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import SelectField from "@/src/components/SelectField";

function RoleForm() {
  const { control } = useForm({ defaultValues: { role: "member" } });
  return (
    <SelectField
      control={control}
      name="role"
      label="Role"
      options={[
        { value: "member", label: "Member" },
        { value: "admin", label: "Admin" },
      ]}
    />
  );
}

test("the picker is collapsed on iOS only, and stores the selected value", () => {
  render(<RoleForm />);
  const isCollapsed = screen.UNSAFE_queryByType(Picker) === null;
  expect(isCollapsed).toBe(Platform.OS === "ios");
  if (isCollapsed)
    fireEvent.press(
      screen.getByRole("button", { name: "Role", value: { text: "Member" } }),
    );

  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "admin");

  expect(screen.UNSAFE_getByType(Picker).props.selectedValue).toBe("admin");
});
