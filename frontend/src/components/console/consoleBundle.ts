// The entry point of the console's separate bundle. Only createConsoleRoute imports it.
export { CompanyPage } from "./company/CompanyPage";
export { LogPage } from "./company/LogPage";
export { SitesPage } from "./company/SitesPage";
export { ConsoleShell } from "./ConsoleShell";
export { CustodyPage } from "./custody/CustodyPage";
export { OverviewPage } from "./overview/OverviewPage";
export { UsersPage } from "./people/UsersPage";
export { MasterListPage, MasterPage } from "./records/MasterPages";
export { OrderListPage, OrderPage } from "./records/OrderPages";
export { ParcelListPage, ParcelPage } from "./records/ParcelPages";
export { EmployeesPage } from "./setup/EmployeesPage";
export { ImportPage } from "./setup/ImportPage";
export { LocationsPage } from "./setup/LocationsPage";
export { PhonesPage } from "./setup/PhonesPage";
