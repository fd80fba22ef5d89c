import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";

const PICKER_TEST_ID = "dateTimePicker";

export default function DateTimePicker(props) {
  return <View {...props} testID={PICKER_TEST_ID} />;
}

export const DateTimePickerAndroid = { open: jest.fn() };

/** Opens the picker of the field `label` if it is closed, and chooses `value`: "2027-03-12" or "18:00". */
export function pickDateTime(label: string, value: string) {
  const openButton = screen.queryByRole("button", { name: label });
  if (openButton) fireEvent.press(openButton);
  const props =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen
          .getAllByTestId(PICKER_TEST_ID)
          .find((picker) => picker.props.accessibilityLabel === label).props;
  // The native picker reports a Date in the device's time zone.
  const date = new Date(
    value.includes(":") ? `2001-01-15T${value}` : `${value}T12:00`,
  );
  act(
    () =>
      void props.onValueChange(
        { nativeEvent: { timestamp: date.getTime() } },
        date,
      ),
  );
}
