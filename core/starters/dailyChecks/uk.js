import { section } from "../fields.js";
import { ifFitted, part } from "./items.js";
import { BRITISH_TERMS, towGear } from "./towGear.js";

// The DVSA has a third grade, "dangerous". It is major here, since both keep the vehicle in the yard.
export const ukCheckStarter = {
	kind: "inspection",
	title: "Daily walkaround check (UK)",
	about: "A DVSA-style walkaround, and the recovery gear for each type of vehicle",
	fields: [
		section("cab", "In the cab"),
		part("doors", "Doors, steps, seat and belt", {
			major: ["Door will not open or stay shut", "Seat insecure", "Belt cut or does not lock"],
			minor: ["Step slightly loose", "Belt lightly frayed"],
		}),
		part("mirrors", "Windscreen and mirrors", {
			major: ["Damage spoils the driver's view", "Mirror or camera missing or insecure"],
			minor: ["Crack outside the wipers' sweep", "Mirror marked, but the view is clear"],
		}),
		part("wipers", "Wipers and washers", {
			major: ["Wipers do not work", "Blade missing or worn out", "Washers empty or not working"],
		}),
		part("dashboard", "Warning lamps and gauges", {
			major: ["Brake, ABS or engine lamp stays on", "Speedometer or tachograph not working"],
			minor: ["Dial cracked, but it can be read"],
		}),
		part("steering", "Steering", {
			major: ["Too much play", "Stiff or jamming", "Wheel or column insecure"],
		}),
		part("horn", "Horn", { major: ["Does not sound", "Weak or cuts out"] }),

		section("outside", "Walkaround"),
		part("lights", "Lamps, indicators and reflectors", {
			major: ["Headlamp out", "Stop or tail lamp out", "Indicator out", "Other required lamp out"],
			minor: ["Lens cracked, but the light is good", "Reflector dirty or chipped"],
		}),
		part("number_plates", "Number plates", { major: ["Missing or insecure", "Cannot be read"] }),
		part("tyres", "Tyres", {
			major: ["Flat", "Tread below the legal limit", "Cords showing", "Bulge or deep cut"],
			minor: ["Looks under-inflated", "Rubbing lightly"],
			photoOnFail: true,
		}),
		part("wheels", "Wheels and fixings", {
			major: ["Nut or stud loose or missing", "Wheel cracked or buckled"],
			photoOnFail: true,
		}),
		part("body", "Body, wings and guards", {
			major: [
				"Panel or locker insecure",
				"Sharp edge",
				"Wing or spray flap missing",
				"Sideguard or bumper insecure",
			],
			minor: ["Dent or scrape"],
		}),
		part("leaks", "Fuel, oil and exhaust", {
			major: [
				"Fuel leak",
				"Filler cap missing or loose",
				"Oil pooling",
				"Exhaust leaking or insecure",
				"Heavy smoke",
			],
			minor: ["Oil seeping", "AdBlue low"],
		}),
		part("battery", "Battery and wiring", {
			major: ["Battery leaking or could shift", "Bare wire"],
			minor: ["Wiring loose or chafed"],
		}),
		ifFitted("coupling", "Tow hitch and trailer socket", {
			major: ["Hitch worn, cracked or insecure", "Does not lock"],
			minor: ["Socket loose or damaged"],
		}),

		...towGear(BRITISH_TERMS),

		section("brakes", "Brake tests"),
		ifFitted("air_system", "Air build-up", {
			major: ["Air leak", "Slow to build", "Low-air warning does not work"],
		}),
		part("parking_brake", "Parking brake", { major: ["Does not hold", "Does not release"] }),
		part("service_brakes", "Footbrake", {
			major: ["Weak or pulling", "Pedal soft or sinking", "Losing fluid", "Pedal grip missing"],
		}),
	],
};
