import { EVERYONE } from "../company/roles.js";
import { lookUp } from "../records/collections.js";
import { mustExist } from "../refusals.js";
import { reference } from "../values/schemas.js";
import { act } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

export const readAlert = {
	route: "POST /alerts/:alertId/read",
	roles: EVERYONE,
	schema: act({ alertId: reference("alert") }),
	describe: ({ alertId }, records) => `Mark as read: ${records.alerts[alertId].title}`,
	decide({ alertId }, { records, actor, at }) {
		const alert = lookUp(records.alerts, alertId);
		mustExist(alert?.userId === actor.userId, "alert");
		return alert.readAt
			? alreadyDone("alerts", alert)
			: changeTo("alerts", { ...alert, readAt: at });
	},
};
