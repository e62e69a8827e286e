import { View } from "react-native";

/** A test chooses a date by firing "valueChange" with an event and a Date. */
export default function DateTimePicker({ value, onValueChange, onDismiss }) {
	if (Number.isNaN(value.getTime())) throw new Error("A date or time must be given as `value`.");
	return <View testID="date-time-picker" {...{ onValueChange, onDismiss }} />;
}
