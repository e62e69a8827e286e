import { useNavigation } from "@react-navigation/native";
import { DRIVERS, hasRole } from "@towing/core/company/roles";
import {
	FORM_NOT_RECEIVED,
	NO_CONSENT_PUBLISHED,
	describeNeed,
	unmetNeed,
	versionForNeed,
} from "@towing/core/workflows/gates";
import { isUnderWay, nextStep } from "@towing/core/workflows/steps";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { useSettling } from "../../components/useSettling";
import { warn } from "../../services/toasts";
import { beginForm } from "../../store/forms";
import { useMe, useRecords, useSave } from "../../store/hooks";
import { beginInvoice } from "../../store/invoices";
import { SHIFT_NEEDS, useShift } from "./useShift";

/** The job's main button. When something blocks it, it says why and opens what is missing. */
export function useJobActions(job) {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const records = useRecords();
	const me = useMe();
	const save = useSave();
	const { need: shiftNeed, shift } = useShift();
	const [choosingDriver, setChoosingDriver] = useState(false);
	const settling = useSettling([job.step, job.lockedForms.length, job.invoiceId].join());
	const jobId = job.id;
	const next = !job.withdrawn && nextStep(job);

	function openNeed(need) {
		if (need.type === "invoice")
			return navigation.navigate("Invoice", { draftId: dispatch(beginInvoice(jobId)) });
		if (!hasRole(me, DRIVERS)) return warn("The driver has this signed, on their own phone.");
		const version = versionForNeed(records, need);
		if (!version) return warn(need.type === "consent" ? NO_CONSENT_PUBLISHED : FORM_NOT_RECEIVED);
		navigation.navigate("Form", { draftId: dispatch(beginForm({ jobId }, version)) });
	}

	function advance() {
		if (!job.assignedDriverId) return setChoosingDriver(true);
		const mine = job.assignedDriverId === me.userId;
		if (mine && !isUnderWay(job) && shiftNeed) {
			warn(SHIFT_NEEDS[shiftNeed]);
			return navigation.popTo("RunSheet");
		}
		const need = unmetNeed(job);
		const truckId = mine && !job.truckId ? shift?.truckId : undefined;
		if (!need) return save("moveJob", { jobId, step: next.key, truckId });
		warn(describeNeed(records, need));
		openNeed(need);
	}

	const action = next ? { label: next.button, onPress: advance, disabled: settling } : undefined;
	return { action, openNeed, choosingDriver, setChoosingDriver };
}
