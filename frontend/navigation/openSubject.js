import { StackActions } from "@react-navigation/native";
import { dequal } from "dequal";

const ROUTES = {
	inspection: id => ["Document", { kind: "inspection", id }],
	job: jobId => ["Job", { jobId }],
	truck: truckId => ["TruckHistory", { truckId }],
};

/** Opens what a push or an alert is about, on top, so that Back returns to the work in hand. */
export function openSubject(navigation, { kind, id }) {
	const [name, params] = ROUTES[kind](id);
	const top = navigation.getState()?.routes.at(-1);
	const showing = top?.name === name && dequal(top.params, params);
	if (!showing) navigation.dispatch(StackActions.push(name, params));
}
