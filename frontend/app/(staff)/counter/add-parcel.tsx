import { onOrder } from "../../../src/components/counter/onOrder";
import { AddParcel } from "../../../src/components/counter/AddParcel";

export default onOrder(AddParcel);
