import { useEffect } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from "react-hook-form";

export type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

type Field<Value> = {
  value: Value | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
  /** Lets the form focus the input when it is invalid. */
  registerInput: RefCallBack;
  /** The props of `FieldFrame`. */
  frame: { label: string; hint?: string; errorMessage?: string };
};

const mountedFieldNames = new WeakMap<object, Set<string>>();

/** Returns the name of the mounted field that displays errors at `path`: the field itself or its nearest ancestor. */
export function findMountedFieldName(
  control: object,
  path: string,
): string | undefined {
  if (mountedFieldNames.get(control)?.has(path)) return path;
  const separatorIndex = path.lastIndexOf(".");
  return separatorIndex === -1
    ? undefined
    : findMountedFieldName(control, path.slice(0, separatorIndex));
}

/** Flattens react-hook-form's nested error tree. */
export function listErrors(
  errors: unknown,
  path: string[] = [],
): { path: string; message: string }[] {
  if (typeof errors !== "object" || errors === null) return [];
  if ("message" in errors && typeof errors.message === "string")
    return [{ path: path.join("."), message: errors.message }];
  return Object.entries(errors).flatMap(([key, child]) =>
    listErrors(child, [...path, key]),
  );
}

/** Binds an input to one value of a form. */
export function useField<Value, Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): Field<Value> {
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    const names = mountedFieldNames.get(control) ?? new Set();
    mountedFieldNames.set(control, names.add(name));
    return (): void => {
      names.delete(name);
    };
  }, [control, name]);

  return {
    value: field.value,
    setValue: field.onChange,
    markTouched: field.onBlur,
    registerInput: field.ref,
    frame: {
      label,
      hint,
      errorMessage: listErrors(fieldState.error)[0]?.message,
    },
  };
}
