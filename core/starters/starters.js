import { consentStarter } from "./consent.js";
import { canadianCheckStarter } from "./dailyChecks/canada.js";
import { ukCheckStarter } from "./dailyChecks/uk.js";
import { usCheckStarter } from "./dailyChecks/us.js";
import { deliveryReceiptStarter } from "./deliveryReceipt.js";
import { destinationChangeStarter } from "./destinationChange.js";
import { inspectionStarter } from "./inspection.js";
import { ontarioConsentStarter } from "./ontarioConsent.js";
import { roadsideWaiverStarter } from "./roadsideWaiver.js";
import { vehicleConditionStarter } from "./vehicleCondition.js";

export const STARTERS = [
	usCheckStarter,
	canadianCheckStarter,
	ukCheckStarter,
	inspectionStarter,
	consentStarter,
	ontarioConsentStarter,
	vehicleConditionStarter,
	deliveryReceiptStarter,
	destinationChangeStarter,
	roadsideWaiverStarter,
];
