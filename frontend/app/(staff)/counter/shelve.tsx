import { onOrder } from "../../../src/components/counter/onOrder";
import { ShelveStep } from "../../../src/components/counter/ShelveStep";

export default onOrder(ShelveStep);
