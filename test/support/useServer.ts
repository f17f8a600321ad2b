import { afterAll, beforeEach } from "vitest";
import { startServer } from "./server";

/** A server for one test file. A test that fails prints the errors that the server logged. */
export async function useServer(options?) {
  const server = await startServer(options);
  afterAll(() => server.stop());
  beforeEach(({ onTestFailed }) => {
    const start = server.logLines.length;
    onTestFailed(() =>
      console.error(
        server.logLines
          .slice(start)
          .filter((line) => line.includes('"err"'))
          .join(""),
      ),
    );
  });
  return server;
}
