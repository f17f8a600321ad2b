import { onOrder } from "../../../src/components/counter/onOrder";
import { NotifyStep } from "../../../src/components/counter/NotifyStep";

export default onOrder(NotifyStep);
