// jest-expo's own mocks keep nothing. These do, so that the app's real device adapters are tested.
import "react-native-gesture-handler/jestSetup";
import { disk, keychain } from "./hardware";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-file-system", () => require("./hardware").fileSystem);
jest.mock("expo-image-manipulator", () => require("./hardware").imageManipulator);
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "standalone", expoConfig: require("../../app.json").expo },
}));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

jest.mock("expo-image", () => {
  const actual = jest.requireActual("expo-image");
  actual.Image.clearMemoryCache = jest.fn(async () => true);
  return actual;
});

jest.mock("expo-audio", () => ({
  preload: async () => undefined,
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: () => ({ seekTo: async () => undefined, play() {} }),
}));

jest.mock("expo-secure-store", () => {
  const { keychain: held } = require("./hardware");
  return {
    getItemAsync: async (key) => held.get(key) ?? null,
    setItemAsync: async (key, value) => void held.set(key, value),
    deleteItemAsync: async (key) => void held.delete(key),
  };
});

jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync, randomUUID } = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    getRandomValues: (array) => randomFillSync(array),
    digestStringAsync: async (_, text, { encoding }) =>
      createHash("sha256").update(text).digest(encoding),
  };
});

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () =>
          require("./hardware").photoFile({ width: 3000, height: 4000 }),
      }));
      return <View testID="camera" {...props} />;
    },
  };
});

jest.mock("react-native-signature-canvas", () => {
  const { useImperativeHandle, useRef } = require("react");
  const { View } = require("react-native");
  return function SignatureCanvas({ ref, onEnd, onGetData, onOK }) {
    const strokes = useRef([]);
    useImperativeHandle(ref, () => ({
      getData: () => onGetData(JSON.stringify(strokes.current)),
      readSignature: () => onOK(`data:image/png;base64,${btoa("ink")}`),
    }));
    function onStroke(points) {
      strokes.current.push({ points: Array(points).fill({ x: 1, y: 1 }) });
      onEnd();
    }
    return <View testID="signature pad" onStroke={onStroke} />;
  };
});

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  useBottomSheetScrollableCreator: () => undefined,
}));

// FlashList's own jest set-up is broken.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(70),
  };
});

beforeEach(async () => {
  jest.clearAllMocks();
  disk.clear();
  keychain.clear();
  await require("@react-native-async-storage/async-storage").clear();
});
