import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { useSave } from "../../store/hooks";
import { useShift } from "./useShift";

/** Also stands before a change of trucks, where the company requires a post-trip. */
export function EndShiftDialog({ onPostTrip, onClose }) {
	const { shift, truck, postTrip, owesPostTrip } = useShift();
	const save = useSave();
	if (!shift) return null;
	const end = () => save("endShift", { shiftId: shift.id }).then(onClose);
	return owesPostTrip ? (
		<Dialog
			title="Do your post-trip first"
			message="Your company requires a post-trip inspection before you leave a truck."
			confirm={{ label: `Inspect ${truck.plate}`, onPress: onPostTrip }}
			closeLabel="Stay on shift"
			onClose={onClose}
		/>
	) : (
		<Dialog
			title="End your shift?"
			message="You can still finish a job that is under way."
			confirm={{ label: "End shift", onPress: end }}
			closeLabel="Stay on shift"
			onClose={onClose}
		>
			{!postTrip && (
				<Button icon="shield-outline" label="Do a post-trip first" onPress={onPostTrip} />
			)}
		</Dialog>
	);
}
