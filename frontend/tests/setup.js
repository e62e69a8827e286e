import "./fakes/formData";
import axios from "axios";
import "react-native-gesture-handler/jestSetup";
import { resetPhone } from "./fakes/phone";
import { adapter, startServer } from "./fakes/server";

jest.mock("@backpackapp-io/react-native-toast", () => require("./fakes/toast"));
jest.mock("@react-native-async-storage/async-storage", () => require("./fakes/asyncStorage"));
jest.mock("@react-native-community/datetimepicker", () => require("./fakes/dateTimePicker"));
jest.mock("@react-native-community/netinfo", () => require("./fakes/netInfo"));
jest.mock("expo-crypto", () => require("./fakes/crypto"));
jest.mock("expo-document-picker", () => require("./fakes/documentPicker"));
jest.mock("expo-file-system", () => require("./fakes/fileSystem"));
jest.mock("expo-image-manipulator", () => require("./fakes/imageManipulator"));
jest.mock("expo-image-picker", () => require("./fakes/imagePicker"));
jest.mock("expo-location", () => require("./fakes/location"));
jest.mock("expo-notifications", () => require("./fakes/notifications"));
jest.mock("expo-print", () => require("./fakes/print"));
jest.mock("expo-secure-store", () => require("./fakes/secureStore"));
jest.mock("expo-sharing", () => require("./fakes/sharing"));
jest.mock("react-native-webview", () => require("./fakes/webView"));
jest.mock("socket.io-client", () => require("./fakes/socketIo"));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

axios.defaults.adapter = adapter;

// 09:00 in the sample company's zone, so that no test runs into midnight.
const MORNING = Date.parse("2027-01-06T17:00:00Z");

beforeEach(() => {
	jest.useFakeTimers({ now: MORNING });
	resetPhone();
	startServer();
});
