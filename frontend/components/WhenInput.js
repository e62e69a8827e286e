import DateTimePicker from "@react-native-community/datetimepicker";
import { clockOf, dayOf, formatDay, isoTime } from "@towing/core/values/time";
import { useState } from "react";
import { useLook } from "../context/Look";
import { IconButton } from "./Button";
import { Labelled, useInputBox } from "./Input";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// The picker works in the phone's own zone, so a value goes in and comes out by that wall clock.
const MODES = {
	date: { toDate: day => new Date(`${day}T12:00`), read: dayOf, show: formatDay },
	time: { toDate: time => new Date(`2000-01-01T${time}`), read: clockOf, show: time => time },
};

/** A date as "2027-01-06" or a time as "14:30", with "" for none. */
export function WhenInput({ mode, label, bare, problem, value, onChange }) {
	const [open, setOpen] = useState(false);
	const { toDate, read, show } = MODES[mode];
	const box = useInputBox(problem);
	const { scheme } = useLook();

	function choose(_event, date) {
		onChange(read(isoTime(date), -date.getTimezoneOffset()));
		// Android's picker is a dialog that has now closed. iOS's wheels stay until the box is tapped.
		if (process.env.EXPO_OS === "android") setOpen(false);
	}

	function toggle() {
		if (!open && !value && process.env.EXPO_OS === "ios") choose(undefined, new Date());
		setOpen(!open);
	}

	return (
		<Labelled label={!bare && label} problem={!bare && problem}>
			<Inline gap="s">
				<Touchable aria-label={label} style={[box, { flex: 1 }]} onPress={toggle}>
					<Text tone={value ? "text" : "quiet"}>{value ? show(value) : `Choose a ${mode}`}</Text>
				</Touchable>
				{Boolean(value) && (
					<IconButton label={`Clear ${label}`} icon="close" onPress={() => onChange("")} />
				)}
			</Inline>
			{open && (
				<DateTimePicker
					mode={mode}
					display="spinner"
					is24Hour
					themeVariant={scheme}
					value={value ? toDate(value) : new Date()}
					onValueChange={choose}
					onDismiss={() => setOpen(false)}
				/>
			)}
		</Labelled>
	);
}
