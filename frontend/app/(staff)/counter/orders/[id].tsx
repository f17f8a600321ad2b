import { onOrder } from "../../../../src/components/counter/onOrder";
import { OrderScreen } from "../../../../src/components/counter/OrderScreen";

export default onOrder(OrderScreen);
