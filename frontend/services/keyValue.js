import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";

// Android gives AsyncStorage 6 MB in all, and cannot read back a value over about 2 MB.
// So a long value goes in a file, and AsyncStorage holds only which of two files is whole.
const LONGEST_VALUE = 100_000;
const [SLOT_A, SLOT_B] = ["@a", "@b"];

const slotFile = (key, slot) => new File(Paths.document, `${key}.${slot.slice(1)}.json`);

function removeSlots(key, kept) {
	for (const slot of [SLOT_A, SLOT_B]) {
		const file = slotFile(key, slot);
		if (slot !== kept && file.exists) file.delete();
	}
}

export const keyValue = {
	async get(key) {
		const stored = await AsyncStorage.getItem(key);
		return stored === SLOT_A || stored === SLOT_B ? slotFile(key, stored).text() : stored;
	},

	async set(key, json) {
		let stored = json;
		if (json.length > LONGEST_VALUE) {
			stored = (await AsyncStorage.getItem(key)) === SLOT_A ? SLOT_B : SLOT_A;
			slotFile(key, stored).write(json);
		}
		await AsyncStorage.setItem(key, stored);
		removeSlots(key, stored);
	},

	async remove(key) {
		await AsyncStorage.removeItem(key);
		removeSlots(key);
	},
};
