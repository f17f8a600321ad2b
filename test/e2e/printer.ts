/**
 * Catches what a page sends to the browser's print dialog, which a test cannot answer.
 * Gives the list that each printed PDF joins.
 */
export async function watchPrinter(page) {
  const printed = [];
  await page.exposeFunction("onPrinted", (bytes) => printed.push(Buffer.from(bytes)));
  await page.evaluate(() => {
    const catchPrint = ({ target: frame }) => {
      if (!frame.contentWindow) return;
      frame.contentWindow.print = async () =>
        window.onPrinted([...new Uint8Array(await (await fetch(frame.src)).arrayBuffer())]);
    };
    document.addEventListener("load", catchPrint, { capture: true });
  });
  return printed;
}
