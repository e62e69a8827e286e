import { item } from "./dailyChecks/items.js";
import { section } from "./fields.js";

const critical = (key, label, major) => item(key, label, { major, critical: true, allowNa: false });

export const inspectionStarter = {
	kind: "inspection",
	title: "Daily pre-trip inspection",
	about: "A short list to build on: the same for every truck, and tied to no country",
	fields: [
		section("cab", "Brakes and cab"),
		critical("service_brakes", "Service brakes", ["Weak or pulling", "Losing air or fluid"]),
		critical("parking_brake", "Parking brake", ["Does not hold"]),
		critical("steering", "Steering", ["Too much play", "Binding"]),
		item("horn", "Horn", { minor: ["Does not sound"], allowNa: false }),
		item("wipers", "Wipers and washer", {
			major: ["Driver's side does not work"],
			minor: ["Worn blade", "No washer fluid"],
			allowNa: false,
		}),
		item("mirrors", "Mirrors and glass", {
			major: ["Driver's view is blocked"],
			minor: ["Cracked", "Loose"],
			allowNa: false,
		}),

		section("outside", "Walk-round"),
		item("lights", "Lights and reflectors", {
			major: ["No brake lights", "No headlights"],
			minor: ["One lamp out", "Reflector missing"],
			allowNa: false,
		}),
		item("beacons", "Beacons and work lamps", {
			major: ["All beacons out"],
			minor: ["One beacon out", "Work lamp out"],
		}),
		critical("tires", "Tires", ["Flat", "Cord showing", "Tread worn out"]),
		critical("wheels", "Wheels and rims", ["Loose or missing nuts", "Cracked"]),
		item("emergency", "Emergency equipment", {
			minor: ["Extinguisher missing", "Triangles missing", "No spill kit", "No reflective vest"],
			allowNa: false,
		}),

		section("gear", "Tow gear"),
		item("hydraulics", "Hydraulics and controls", {
			major: ["Does not hold a load", "Cracked boom, bed or lift"],
			minor: ["Seeping"],
		}),
		item("winch", "Winch and wire rope", {
			major: ["Kinked or birdcaged", "Core showing", "Brake slips"],
			minor: ["Hook latch is weak"],
		}),
		item("coupling", "Coupling devices and locks", { major: ["Does not lock", "Pin missing"] }),
		item("securement", "Chains and straps", {
			major: ["Too few sound ones to secure a load"],
			minor: ["One is worn"],
		}),
	],
};
