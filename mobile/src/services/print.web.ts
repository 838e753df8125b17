let lastFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog on the document, which can save it as a PDF. */
export async function sharePdf(_name: string, html: string): Promise<void> {
  // Some browsers return from print() while their dialog is still open, so a frame stays until the next.
  lastFrame?.remove();
  const frame = document.createElement('iframe');
  lastFrame = frame;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow!.print();
}
