import { EVERYONE } from "@towing/core/company/roles";
import { snapshotFor } from "../services/sync.js";
import { read, write } from "./entries.js";

export const companyRoutes = [
	read("/sync", EVERYONE, {}, snapshotFor),
	write("editCompany"),
	write("addMember"),
	write("editMember"),
	write("addRate"),
	write("editRate"),
];
