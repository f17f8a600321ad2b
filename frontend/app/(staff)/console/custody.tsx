import { createConsoleRoute } from "../../../src/components/console/createConsoleRoute";

export default createConsoleRoute("CustodyPage");
