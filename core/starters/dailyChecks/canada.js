import { section } from "../fields.js";
import { ifFitted, part } from "./items.js";
import { NORTH_AMERICAN_TERMS, towGear } from "./towGear.js";

// An officer looks for each system by name, so none of the 23 is folded into another.
export const canadianCheckStarter = {
	kind: "inspection",
	title: "Daily trip inspection (Canada)",
	about: "The 23 systems of NSC 13 with their minor and major defects, and tow gear",
	fields: [
		section("inside", "In the cab"),
		part("cab", "Cab", {
			major: ["A door will not stay shut"],
			minor: ["A door will not open"],
		}),
		part("seat", "Driver seat", {
			major: ["Seat belt or tether loose, missing or not working"],
			minor: ["Seat damaged or slips out of place"],
		}),
		part("controls", "Driver controls", {
			minor: ["Accelerator or clutch faulty", "Gauge, light or buzzer faulty"],
		}),
		part("steering", "Steering", {
			major: ["Play is over the limit", "Wheel is loose", "Does not respond as it should"],
			minor: ["More play than usual"],
		}),
		part("horn", "Horn", { minor: ["No horn works"] }),
		part("heater", "Heater and defroster", {
			major: ["Cannot keep the windshield clear"],
			minor: ["Fan, heat or a control not working"],
		}),
		part("wipers", "Wipers and washer", {
			major: ["Driver's side will not clear, in weather that needs it"],
			minor: ["Blade worn or missing", "Washer or a control not working"],
		}),
		part("mirrors", "Glass and mirrors", {
			minor: ["Glass damage spoils the view", "Mirror broken, missing or askew", "Mount damaged"],
		}),
		part("emergency", "Emergency equipment", {
			minor: ["Extinguisher missing or discharged", "Triangles or flares missing or damaged"],
		}),

		section("outside", "Circle check"),
		part("lights", "Lamps and reflectors", {
			major: [
				"Both brake lamps out",
				"A rear turn signal out",
				"Both low beams out, when lamps are needed",
				"Both tail lamps out, when lamps are needed",
			],
			minor: ["Another lamp not working", "Reflector missing or broken"],
		}),
		part("tires", "Tires", {
			major: [
				"Flat, or a leak you can hear or feel",
				"Tread below the wear limit",
				"Cord showing",
				"Rubs another tire or the truck",
				"Marked as not for the highway",
			],
			minor: ["Tread or sidewall damaged", "Slow leak that you cannot hear"],
		}),
		part("wheels", "Wheels, hubs and fasteners", {
			major: [
				"Nut or stud loose or missing",
				"Wheel or rim damaged",
				"Hub or bearing near failure",
			],
			minor: ["Hub oil low", "Wheel seal leaking"],
		}),
		part("suspension", "Suspension", {
			major: [
				"Main leaf cracked, or two leaves broken",
				"Air bag damaged, flat or loose",
				"A part missing, shifted or rubbing",
				"U-bolt loose",
			],
			minor: ["One other leaf broken", "Air leak", "Another fastener loose or missing"],
		}),
		part("fuel", "Fuel system", {
			major: ["Fuel dripping", "Tank loose"],
			minor: ["Cap missing"],
		}),
		part("exhaust", "Exhaust system", {
			major: ["Fumes get into the cab"],
			minor: ["Leak that stays outside the cab"],
		}),
		part("frame", "Frame and cargo body", {
			major: ["Frame cracked, sagging or shifted"],
			minor: ["Other damage to the frame or body"],
			photoOnFail: true,
		}),
		ifFitted("coupling", "Coupling devices", {
			major: [
				"Damaged or does not lock",
				"Coupler loose or moves too far",
				"Safety chain missing, wrong or damaged",
			],
			minor: ["A fastener loose or missing"],
		}),
		ifFitted("cargo", "Cargo securement", {
			major: ["Load is not secure", "A needed tie-down or cover missing or failing"],
			minor: ["Cover loose or the wrong kind"],
		}),
		ifFitted("dangerous_goods", "Dangerous goods", {
			major: ["Papers or placards missing", "Container leaking or not secure"],
		}),
		part("general", "General condition", {
			major: ["Other damage or wear that could make it unsafe"],
		}),

		...towGear(NORTH_AMERICAN_TERMS),

		section("brakes", "Brake tests"),
		ifFitted("air_brakes", "Air brakes", {
			major: [
				"Air loss is over the limit",
				"Pushrod travel is over the limit",
				"Low-air warning is on or does not work",
				"Service, parking or emergency brake fails",
				"Tractor protection does not work",
			],
			minor: ["Leak that you can hear", "Slow to build pressure"],
		}),
		ifFitted("hydraulic_brakes", "Hydraulic brakes", {
			major: [
				"Fluid leaking, or under a quarter full",
				"Pedal fades or goes too low",
				"No power assist",
				"Warning is on, other than ABS",
				"Parking brake fails",
			],
			minor: ["Fluid below the minimum mark"],
		}),
		ifFitted("electric_brakes", "Electric brakes", {
			major: ["A brake does not work", "Breakaway does not work"],
			minor: ["Wiring or plug loose"],
		}),
	],
};
