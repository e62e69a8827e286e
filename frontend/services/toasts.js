import { toast } from "@backpackapp-io/react-native-toast";

export const tell = message => void toast(message, { id: message, duration: 3000 });

export const warn = message => void toast.error(message, { id: message, duration: 5000 });
