import { ascendingBy, lookUp } from "../records/collections.js";

const certificateIn = ({ id, outcome, note, mechanicName, signature, signedAt, facts }) => ({
	...{ id, outcome, note, mechanicName },
	...{ signature, signedAt, utcOffset: facts.utcOffset },
});

const reviewOf = (defect, inspection) => ({
	inspectionId: inspection.id,
	signature: inspection.signature,
	signedAt: inspection.submittedAt,
	utcOffset: inspection.facts.utcOffset,
	failedAgain: defect.review.failedAgain,
});

/**
 * What has been added to a report since it was signed. Each of its defects, major first, has its
 * repair `certificate` and the next driver's `review`, or null for one that is still awaited.
 */
export const followUpsOf = ({ defectIds }, records) =>
	defectIds
		.map(id => records.defects[id])
		.sort(ascendingBy("severity"))
		.map(defect => {
			const { id: defectId, label, severity, description, repair, reviewId } = defect;
			const reviewing = lookUp(records.inspections, reviewId);
			return {
				...{ defectId, label, severity, description },
				certificate: repair ? certificateIn(records.repairs[repair.id]) : null,
				review: reviewing ? reviewOf(defect, reviewing) : null,
			};
		});
