// Everything that holds one phone's state. Each load of this module is another phone.
export { createRuntime } from "../../src/runtime";
export { createTestServices } from "../createTestServices";
export { deviceStorage, resetFakeAsyncStorage } from "../fakes/asyncStorage";
export {
  resetFakeNetInfo,
  setOnline,
  switchToCellular,
} from "../fakes/netInfo";
