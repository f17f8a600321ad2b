import { onOrder } from "../../../src/components/counter/onOrder";
import { RelocateStep } from "../../../src/components/counter/ShelveStep";

export default onOrder(RelocateStep);
