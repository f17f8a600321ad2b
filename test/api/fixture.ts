import { connectGateway, openCounter } from "../support/counter";
import { cartonNumbers, dockAt, dockHand } from "../support/dock";
import { photo } from "../support/images";
import { ok, unique } from "../support/staff";

/** A new company, with factories for records in each state that a request can need. */
export async function createApiFixture(server, gateway) {
  connectGateway(server, gateway);
  const company = await server.company();
  const { clerk } = company;
  const counter = await openCounter(company, gateway);
  const dock = dockHand(company.dock);
  const remoteDock = await dockAt(company, "Remote depot");

  const createEmployee = () => company.addEmployee(unique("Employee"));
  const createLocation = () => company.addBin(unique("B"));
  const createAssignedPackage = async () =>
    clerk.assign(await clerk.receive(), await createEmployee());

  return {
    company,
    counter,
    createEmployee,
    createLocation,
    createAssignedPackage,
    createSite: () => company.addSite(unique("Site")),
    createUser: () => company.hire("clerk"),
    createPackage: () => clerk.receive(),
    createCarton: () => dock.receive(),
    createDeliveredPackage: async () => clerk.deliver(await createAssignedPackage()),
    createPackageWithStatus: async (status) =>
      ok(clerk.event(await createAssignedPackage(), status)),
    async uploadPhoto() {
      const parcel = await clerk.receive();
      return ok(clerk.upload(`/packages/${parcel.id}/photos`, await photo()));
    },
    async createConflict() {
      const parcel = await createAssignedPackage();
      const staleAction = clerk.action("package.in_transit", parcel.id, {}, { version: 1 });
      await clerk.sync([staleAction]);
      return staleAction;
    },
    createReturnedOrder: async () =>
      counter.event(await counter.receive(), "returned", { note: "Cancelled" }),
    createEmptyMaster: () => dock.load([]),
    createOpenMaster: () => dock.load(cartonNumbers(1)),
    createClosedMaster: () => dock.loadAndClose(cartonNumbers(1)),
    createInboundMaster: () =>
      remoteDock.ship(cartonNumbers(1), { destination: null, destinationSiteId: company.siteId }),
  };
}
