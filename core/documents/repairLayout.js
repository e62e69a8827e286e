import { REPAIR_OUTCOME_LABELS } from "../inspections/defects.js";
import { truckAndType } from "../inspections/report.js";
import { defectTable, defectWords, photosOfDefect } from "./defectParts.js";
import { momentAndZone, momentIn } from "./moments.js";
import { banner, declaration, factsGrid, heading, paragraph } from "./parts.js";
import { photoGrid } from "./photoGrid.js";

const DECLARATIONS = {
	repaired: "I certify that this defect has been repaired.",
	not_needed: "I certify that this defect needs no repair.",
};

export const repairLayout = {
	title: ({ facts }) => `Repair certificate: ${facts.defects[0].label}`,
	subject: ({ facts }) => [facts.truckPlate, facts.date],
	files: ({ facts }) => facts.defects[0].photos,
	body({ facts, outcome, note, mechanicName, signature, signedAt }, images) {
		const [defect] = facts.defects;
		const result = REPAIR_OUTCOME_LABELS[outcome];
		return [
			banner("good", result, `${defect.label} on ${facts.truckPlate}`),
			factsGrid([
				["Truck", ...truckAndType(facts)],
				["Reported by", defect.reporterName],
				["Reported", ...momentAndZone(facts, defect.reportedAt)],
				["Mechanic", mechanicName || "Not named"],
				["Certified by", signature.signerName],
				["Certified", ...momentAndZone(facts, signedAt)],
			]),
			heading("The defect as it was reported"),
			defectTable([defect], defectWords),
			note && [heading(outcome === "repaired" ? "Work done" : "Reason"), paragraph(note)],
			declaration({
				title: "Certification",
				words: DECLARATIONS[outcome],
				signature,
				moment: momentIn(facts, signedAt),
				about: [facts.truckPlate, defect.label, result],
			}),
			// Last, so that the certification and its signature stay on the first page.
			defect.photos.length > 0 && [
				heading("Photos of the defect"),
				photoGrid(photosOfDefect(defect), { images, libraryPhotos: [] }),
			],
		];
	},
};
