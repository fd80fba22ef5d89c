import { printAsync } from "expo-print";

/** Opens the system's print dialog for the document `html`. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the user closes the dialog.
    const isCancelled =
      error instanceof Error &&
      "code" in error &&
      error.code === "ERR_PRINT_INCOMPLETE";
    if (!isCancelled) throw error;
  }
}
