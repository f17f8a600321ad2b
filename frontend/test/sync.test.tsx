import { screen } from "expo-router/testing-library";
import { memoryBackend } from "../../test/support/memoryBackend";
import { drawSignature, launch, showBarcode, tap } from "./support/app";
import { disk } from "./support/hardware";

test("a delivery made offline is refused at sync, and applied again with its signature file", async () => {
  const backend = memoryBackend();
  const { id } = backend.addEmployee("Ann Reed");
  await launch(backend, backend.clerk);
  backend.fail();
  await tap("Receive");
  await showBarcode("ABC-1234");
  await tap("Save");
  await tap("Assign");
  await tap(/^Ann Reed/);
  await tap("Deliver");
  await drawSignature();
  await tap("Confirm delivery");
  await tap("Back");
  expect(screen.getByText("Offline – 3 pending")).toBeOnTheScreen();

  backend.addEmployee("Ann Reed", { id, active: false });
  backend.heal();
  await tap("Sync now");
  expect(screen.getByText(/^ABC-1234: That employee is no longer active/)).toBeOnTheScreen();

  backend.addEmployee("Ann Reed", { id });
  await tap("Review");
  await tap("Sync now");
  await tap(/Refused/);
  await tap("Apply again");
  expect(screen.getByText("Everything is sent")).toBeOnTheScreen();
  expect(backend.events.at(-1)).toMatchObject({ statusAfter: "delivered", signedBy: "Ann Reed" });
  expect([...disk.keys()].filter((path) => path.includes("images-"))).toEqual([]);
});
