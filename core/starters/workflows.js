import { STANDARD_STEPS } from "../workflows/steps.js";
import { deliveryReceiptStarter } from "./deliveryReceipt.js";
import { roadsideWaiverStarter } from "./roadsideWaiver.js";
import { vehicleConditionStarter } from "./vehicleCondition.js";

const standard = (status, ...forms) => ({
	...STANDARD_STEPS.find(step => step.status === status),
	forms,
});

const extra = (key, label, button, status, ...forms) => ({ key, label, button, status, forms });

const SETTING_OUT = [standard("new"), standard("assigned"), standard("en_route")];

const HAULING = [
	standard("towing"),
	standard("delivered", deliveryReceiptStarter),
	standard("completed"),
];

// A step's `forms` are form starters. None names a consent: the gate opens the company's own.
export const towStarter = {
	serviceType: "Tow",
	about: "The vehicle's condition at pickup, and a receipt at drop-off.",
	steps: [...SETTING_OUT, standard("on_scene", vehicleConditionStarter), ...HAULING],
};

const accidentRecoveryStarter = {
	serviceType: "Accident recovery",
	about: "Make the scene safe, record the damage, recover, then tow.",
	steps: [
		...SETTING_OUT,
		standard("on_scene"),
		extra("scene_safe", "Scene made safe", "Scene is safe", "on_scene", vehicleConditionStarter),
		// Winching moves the vehicle, so it comes after the consent.
		extra("recovering", "Recovering", "Start recovery", "towing"),
		...HAULING,
	],
};

export const roadsideStarter = {
	serviceType: "Roadside service",
	about: "A boost, tire or lockout. No tow, no drop-off and no consent to tow.",
	steps: [
		...SETTING_OUT,
		standard("on_scene", roadsideWaiverStarter),
		extra("working", "Working", "Start work", "on_scene"),
		standard("completed"),
	],
};

export const WORKFLOW_STARTERS = [towStarter, accidentRecoveryStarter, roadsideStarter];
