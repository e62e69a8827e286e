import { section } from "../fields.js";
import { ifFitted, part } from "./items.js";
import { NORTH_AMERICAN_TERMS, towGear } from "./towGear.js";

export const usCheckStarter = {
	kind: "inspection",
	title: "Daily vehicle inspection (US)",
	about: "The 11 federal items, and the tow gear for each type of truck",
	fields: [
		section("cab", "In the cab"),
		part("seat_belt", "Seat belt", { major: ["Does not latch", "Cut or badly frayed"] }),
		part("steering", "Steering", {
			major: ["Too much play", "Binds or has no power assist", "Wheel or column loose"],
		}),
		part("horn", "Horn", { minor: ["Does not sound", "Weak or cuts out"] }),
		part("wipers", "Windshield wipers", {
			major: ["Driver's side does not work"],
			minor: ["Passenger's side does not work", "Worn blade", "No washer fluid"],
		}),
		part("mirrors", "Mirrors and glass", {
			major: ["Mirror missing", "Driver's view is blocked"],
			minor: ["Mirror cracked or loose", "Windshield chipped or cracked"],
		}),
		part("emergency", "Emergency equipment", {
			minor: ["Extinguisher missing or discharged", "Fewer than three triangles", "No spare fuses"],
		}),

		section("outside", "Walk-around"),
		part("lights", "Lights and reflectors", {
			major: ["No headlights", "No brake lights", "No taillights", "Rear turn signal out"],
			minor: ["One other light out", "Lens cracked", "Reflector missing"],
		}),
		part("tires", "Tires", {
			major: [
				"Flat",
				"Cord showing or a bulge",
				"Steer tread under 4/32 in",
				"Other tread under 2/32 in",
			],
			minor: ["Uneven wear", "Shallow cut"],
			photoOnFail: true,
		}),
		part("wheels", "Wheels and rims", {
			major: ["Lug nut loose or missing", "Cracked or bent"],
			minor: ["Hub seal seeping"],
			photoOnFail: true,
		}),
		part("underside", "Leaks, frame and springs", {
			major: ["Fuel leak", "Exhaust leak under the cab", "Frame cracked", "Spring broken"],
			minor: ["Oil or coolant drip", "Mud flap torn or missing"],
		}),
		ifFitted("coupling", "Coupling devices", {
			major: ["Does not lock", "Loose or cracked", "Safety chain missing or damaged"],
		}),

		...towGear(NORTH_AMERICAN_TERMS),

		section("brakes", "Brake tests"),
		ifFitted("air_system", "Air brake pressure", {
			major: ["Loses air too fast", "Low-air warning does not work", "Does not reach pressure"],
			minor: ["Slow to build", "Water in the tanks"],
		}),
		part("parking_brake", "Parking brake", { major: ["Does not hold", "Does not release"] }),
		part("service_brakes", "Service brakes", {
			major: ["Weak or pulling", "Pedal soft or sinking", "Losing fluid", "Brake warning light on"],
		}),
	],
};
