import { useSelector } from "react-redux";
import { Notice } from "../../../components/Notice";

/** A truck that was ready when the signal went may have failed since. */
export function OfflineNotice() {
	if (useSelector(state => state.link.reachable)) return null;
	return (
		<Notice title="This may be out of date">
			What drivers have reported since you went offline will appear when you have a signal.
		</Notice>
	);
}
