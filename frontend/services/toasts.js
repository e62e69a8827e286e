import { toast } from "@backpackapp-io/react-native-toast";

export const clearToasts = () => void toast.remove();

/** Good news outdates the warnings that came before it. */
export function tell(message) {
	clearToasts();
	toast(message, { id: message, duration: 3000 });
}

export const warn = message => void toast.error(message, { id: message, duration: 5000 });
