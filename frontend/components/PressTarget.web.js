import { View } from "react-native";

// public/index.html gives these their pressed and disabled looks.
const MARK = { touchable: true };

/**
 * Pressable redraws itself on each hover, focus and press, which on a slow phone costs more than the
 * answer that was tapped. The browser can show all three unaided.
 */
export function PressTarget({ disabled, onPress, ...rest }) {
	function onClick(event) {
		event.stopPropagation();
		if (!disabled) onPress();
	}

	// Only a real button turns these keys into a click.
	function onKeyDown(event) {
		if (rest.role === "button" || ![" ", "Enter"].includes(event.key)) return;
		event.preventDefault();
		onClick(event);
	}

	return (
		<View
			dataSet={MARK}
			tabIndex={disabled ? -1 : 0}
			aria-disabled={disabled}
			{...{ onClick, onKeyDown }}
			{...rest}
		/>
	);
}
