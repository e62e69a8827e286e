import { describeEnding } from "@towing/core/jobs/endings";
import { tell } from "../../services/toasts";
import { useSave } from "../../store/hooks";

/** Cancels a job that was reported as ended. It asks nothing, since the report is the reason. */
export function useCancelEnded() {
	const save = useSave();
	return async ({ id, number, ending, invoiceId }) => {
		await save("moveJob", { jobId: id, status: "cancelled", reason: describeEnding(ending) });
		tell(`Job ${number} cancelled.${invoiceId ? " Its invoice stays live." : ""}`);
	};
}
