import { section } from "../fields.js";
import { ifFitted, part } from "./items.js";

export const NORTH_AMERICAN_TERMS = {
	gear: "Tow gear",
	clothing: "Reflective clothing",
	towLights: "Tow lights",
	outriggers: "Outriggers",
	towed: "towed vehicle",
};

export const BRITISH_TERMS = {
	gear: "Recovery gear",
	clothing: "Hi-vis clothing",
	towLights: "Light board",
	outriggers: "Stabiliser legs",
	towed: "casualty vehicle",
};

const onEveryTruck = ({ gear, clothing }) => [
	section("gear", gear),
	part("beacons", "Beacons and work lamps", {
		major: ["No beacon works"],
		minor: ["One beacon out", "Work lamp out", "Lens cracked"],
	}),
	part("hydraulics", "PTO, controls and hydraulics", {
		major: [
			"PTO will not engage or release",
			"Control sticks",
			"Does not hold a load",
			"Hose dripping or bulging",
		],
		minor: ["Seeping", "Oil is low", "Remote does not work"],
	}),
	part("winch", "Winch clutch and brake", {
		major: ["Brake slips", "Clutch will not lock in", "Mounting loose or cracked"],
		minor: ["Hard to free-spool"],
	}),
	part("wire_rope", "Wire rope, hook and latch", {
		major: ["Kinked, crushed or birdcaged", "Core showing", "Hook cracked or spread"],
		minor: ["Latch bent or missing", "Wound unevenly"],
		photoOnFail: true,
	}),
	part("securement", "Chains and straps", {
		major: ["Too few sound ones to secure a load"],
		minor: ["One strap cut or frayed", "One chain stretched or cracked", "One ratchet sticks"],
	}),
	part("scene_kit", `${clothing} and spill kit`, {
		minor: ["Clothing missing or faded", "Spill kit missing or used up"],
	}),
];

const onFlatbeds = () => [
	section("flatbed", "Flatbed gear", { truckTypes: ["flatbed"] }),
	part("deck", "Deck and anchor points", {
		major: ["Deck or weld cracked", "Anchor point torn or cracked"],
		minor: ["Oil or debris on the deck", "Side rail bent"],
		photoOnFail: true,
	}),
	part("slide_tilt", "Slide and tilt", {
		major: ["Jams or drops", "Pivot pin loose or missing"],
		minor: ["Slow or jerky", "Slide pads worn or dry"],
	}),
	part("bed_locks", "Bed locks", { major: ["Bed does not lock down", "Lock bent or cracked"] }),
];

const onWheelLifts = ({ towLights }) => [
	section("wheel_lift", "Wheel-lift gear", { truckTypes: ["wheel-lift"] }),
	part("crossbar", "Crossbar and L-arms", {
		major: ["Lift or crossbar cracked", "L-arm bent, cracked or missing"],
		minor: ["Scraped or dented"],
		photoOnFail: true,
	}),
	part("lift_pins", "Pins and locks", {
		major: ["Pin or retainer missing", "L-arm does not lock"],
		minor: ["Pin worn or stiff"],
	}),
	// A truck can work without its dollies, so nothing about them grounds it.
	ifFitted("dollies", "Dollies", {
		minor: ["Flat or worn", "Bearing rough or loose", "Does not latch", "Axle or bar missing"],
	}),
	part("tow_lights", towLights, {
		major: ["Missing or not working"],
		minor: ["One lamp out", "Lead frayed or battery low"],
	}),
];

const onHeavies = ({ outriggers, towed }) => [
	section("heavy", "Heavy gear", { truckTypes: ["heavy"] }),
	part("boom", "Boom", {
		major: ["Cracked or bent", "Pin or retainer missing", "Sheave broken"],
		minor: ["Wear pads worn"],
		photoOnFail: true,
	}),
	ifFitted("outriggers", outriggers, {
		major: ["Will not hold or stow", "Leg cracked or bent"],
		minor: ["Foot pad damaged"],
	}),
	part("under_lift", "Under-lift and forks", {
		major: ["Under-lift cracked", "Will not lock when folded", "Pin or retainer missing"],
		minor: ["One fork worn or missing"],
	}),
	part("air_lines", `Air lines to the ${towed}`, {
		major: ["No air supply", "Line cut through"],
		minor: ["Line chafed", "Seal worn"],
	}),
	ifFitted("snatch_blocks", "Snatch blocks", {
		minor: ["Cracked or bent", "Sheave seized", "Latch or pin missing"],
	}),
];

/** A section for every truck, then one for each type, in a region's `terms`. */
export const towGear = terms =>
	[onEveryTruck, onFlatbeds, onWheelLifts, onHeavies].flatMap(sectionIn => sectionIn(terms));
