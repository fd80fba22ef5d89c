const FRAME_ID = "print-frame";

/** Prints `html` from a frame, since expo-print prints the current page in a browser. */
export async function printHtml(html: string): Promise<void> {
  // The frame stays until the next call: on phones `print` returns before the dialog has read it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.srcdoc = html;
  frame.style.cssText = "position: fixed; visibility: hidden";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
