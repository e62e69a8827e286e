import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { warn } from "../../../services/toasts";
import { catchUpWithTruck, selectIsBehindTruck } from "../../../store/inspections";

/** A defect may be reported, or repaired, during the walk-round. The driver is then asked about it. */
export function useTruckNews(draftId) {
	const dispatch = useDispatch();
	const behind = useSelector(state => selectIsBehindTruck(state, draftId));
	useEffect(() => {
		if (behind && dispatch(catchUpWithTruck(draftId)))
			warn("This truck's defects have just changed. Review them before you sign.");
	}, [dispatch, draftId, behind]);
}
