export type DateTimeInputProps = {
  /** "date" edits "YYYY-MM-DD" and "time" edits "HH:mm". Neither involves the device's time zone. */
  mode: "date" | "time";
  /** Read by screen readers. */
  label: string;
  value: string | null;
  /** Receives null when the input is cleared, and empty text while a browser input is partly filled. */
  onChange: (value: string | null) => void;
  minDate?: string;
  maxDate?: string;
  isInvalid?: boolean;
};
