import PhoneFormData from "react-native/Libraries/Network/FormData";

// Node's own would turn a `{ uri }` part into text. axios notes the class as it loads.
globalThis.FormData = PhoneFormData;
