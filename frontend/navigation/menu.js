import { DRIVERS, MANAGERS, OFFICE, hasRole } from "@towing/core/company/roles";

export const HOME_SCREENS = { driver: "RunSheet", dispatcher: "Dispatch", manager: "Home" };

const item = (screen, roles, icon, title, detail) => ({ screen, roles, icon, title, detail });

const MENU = [
	{
		label: "Work",
		items: [
			item("Home", MANAGERS, "home-outline", "Home"),
			item("Dispatch", OFFICE, "map-outline", "Dispatch", "Create, assign and follow jobs"),
			item("RunSheet", DRIVERS, "clipboard-outline", "My run sheet", "For when you drive"),
			item(
				"SetAside",
				MANAGERS,
				"archive-outline",
				"Set aside",
				"Signed records that the server could not take",
			),
		],
	},
	{
		label: "Safety",
		items: [
			item("Fleet", MANAGERS, "speedometer-outline", "Fleet", "What is ready, and who is on shift"),
			item("Defects", MANAGERS, "construct-outline", "Defects", "Sign off repairs"),
			item("Inspections", MANAGERS, "reader-outline", "Inspections", "Reports, flags and export"),
		],
	},
	{
		label: "Company",
		items: [
			item("Trucks", MANAGERS, "bus-outline", "Trucks"),
			item("Rates", MANAGERS, "pricetag-outline", "Rate card"),
			item("People", MANAGERS, "people-outline", "People"),
			item("Forms", MANAGERS, "document-text-outline", "Forms"),
			item("Workflows", MANAGERS, "git-branch-outline", "Workflows"),
			item("Features", MANAGERS, "toggle-outline", "Features"),
			item("Company", MANAGERS, "business-outline", "Company details"),
		],
	},
];

// A link can open one of these with nothing beneath it.
const PARENTS = {
	Builder: "Forms",
	Workflow: "Workflows",
	Defect: "Defects",
	TruckHistory: "Fleet",
};

export const menuScreenOf = screen => PARENTS[screen] ?? screen;

export const menuFor = member =>
	MENU.map(group => ({
		...group,
		items: group.items.filter(({ roles }) => hasRole(member, roles)),
	})).filter(({ items }) => items.length > 0);
