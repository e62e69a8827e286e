import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Inline, Stack } from "../../../components/Layout";
import { SPACE } from "../../../components/scales";
import { Text } from "../../../components/Text";

export function ShiftLine({ shift, when, onEndShift }) {
	return (
		<Inline gap="s" style={{ paddingHorizontal: SPACE.l, paddingVertical: SPACE.s }}>
			<Icon name="person" tone="brand" size={18} />
			<Stack grow gap="none">
				<Text kind="strong">{shift.driverName}</Text>
				<Text kind="caption">{`On shift since ${when(shift.startedAt)}`}</Text>
			</Stack>
			<Button
				kind="link"
				label="End shift"
				aria-label={`End shift: ${shift.driverName}`}
				onPress={() => onEndShift(shift.id)}
			/>
		</Inline>
	);
}
