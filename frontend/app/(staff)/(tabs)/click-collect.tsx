export { CounterHome as default } from "../../../src/components/counter/CounterHome";
