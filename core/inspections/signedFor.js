// The earlier defects and repairs that an inspection's driver signs for.
import { factsOf } from "../documents/facts.js";
import { lookUp } from "../records/collections.js";
import { invalidFields, mustExist } from "../refusals.js";
import { carriedDefects } from "./defects.js";
import { findingsAbout } from "./report.js";
import { isAsGraveAs } from "./results.js";

/**
 * A phone that was offline may confirm a defect that the server took as a repeat of another, so only
 * a review has to name one that exists.
 */
export function defectsNamedBy({ reviewedDefectIds, confirmedDefectIds, truckId }, records) {
	const reviewed = reviewedDefectIds.map(id => mustExist(lookUp(records.defects, id), "defect"));
	const confirmed = confirmedDefectIds.map(id => lookUp(records.defects, id));
	return [...new Set([...reviewed, ...confirmed])].filter(defect => defect?.truckId === truckId);
}

/** The sender's facts or, without them, the named defects as they stood for the driver. */
export function factsShown(input, { truck, version, named }, context) {
	if (input.facts) return { truckType: truck.type, ...input.facts };
	const wasOpen = ({ id, resolvedAt }) =>
		input.confirmedDefectIds.includes(id) || resolvedAt > context.at;
	const defects = named.map(defect => (wasOpen(defect) ? { ...defect, repair: null } : defect));
	return factsOf({ truck, defects, fields: version.fields }, context);
}

/** The result is worked out from the facts, so they may not make light of what is confirmed. */
export function mustShowConfirmed(named, facts, confirmedDefectIds) {
	const carried = carriedDefects(facts, confirmedDefectIds);
	const isShown = defect =>
		carried.some(each => each.id === defect.id && isAsGraveAs(each, defect));
	const hidden = named.find(defect => confirmedDefectIds.includes(defect.id) && !isShown(defect));
	if (hidden)
		throw invalidFields({ facts: `The facts do not show the defect “${hidden.label}” as it is.` });
}

/** Those of the `named` defects whose repair the driver was shown and reviewed, as they now stand. */
export function defectsReviewed(inspection, named) {
	const { id: reviewId, submittedAt: at, facts, reviewedDefectIds } = inspection;
	const sawRepair = id => facts.defects?.some(shown => shown.id === id && shown.repair);
	return named
		.filter(
			({ id, state }) => state === "resolved" && reviewedDefectIds.includes(id) && sawRepair(id),
		)
		.map(defect => {
			const failedAgain = findingsAbout(defect, inspection).length > 0;
			const review = { at, driverName: facts.driverName, failedAgain };
			return { ...defect, state: "reviewed", reviewId, review };
		});
}
