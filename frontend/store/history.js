import { useIsFocused } from "@react-navigation/native";
import { csvFileName, hasOnlyHeading } from "@towing/core/inspections/historyCsv";
import { allOf } from "@towing/core/records/collections";
import { useEffect, useEffectEvent, useReducer, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Unreachable } from "../services/http";
import { shareCsv } from "../services/printer";

// One write arrives as several events, and a yard starts its day all at once.
const SETTLING_TIME = 300;

const NO_SIGNAL =
	"An export is made by the server, which can't be reached. Try again with a signal.";

/** `filters` are those of `GET /inspections`. */
export const exportHistory =
	(filters, plate) =>
	async (_dispatch, _getState, { http }) => {
		const bytes = await http.getBytes("/inspections.csv", filters).catch(error => {
			throw error instanceof Unreachable ? new Error(NO_SIGNAL) : error;
		});
		if (hasOnlyHeading(bytes)) throw new Error("There is nothing to export in those days.");
		await shareCsv(bytes, csvFileName({ ...filters, plate }));
	};

const readPages = (path, params, count) => async (_dispatch, _getState, account) => {
	const pages = [];
	let { cursor } = params;
	try {
		do {
			pages.push(await account.http.get(path, { ...params, cursor }));
			cursor = pages.at(-1).next;
		} while (cursor && pages.length < count);
	} catch (error) {
		account.noteFailure(error);
		throw error;
	}
	return pages;
};

/**
 * Text that changes whenever the server's history of a truck, or of any truck, may have. Every
 * inspection and repair revises its truck. Writes that are still queued are not history yet.
 */
function newsOf({ cache: { records } }, truckId) {
	const isAbout = id => id && (!truckId || id === truckId);
	const trucks = allOf(records.trucks).filter(({ id }) => isAbout(id));
	const work = [...allOf(records.shifts), ...allOf(records.jobs)].filter(each =>
		isAbout(each.truckId),
	);
	return [...trucks.map(({ revision }) => revision), ...work.map(({ id }) => id).sort()].join();
}

/**
 * A list about a truck, or all trucks, kept current while its screen is on top. What was last
 * loaded stays through a failure, so give its component a new `key` for a new path or `params`.
 */
export function useHistoryList(path, params = {}, truckId) {
	const dispatch = useDispatch();
	const [{ pages, error }, setList] = useState({});
	const [attempt, retry] = useReducer(count => count + 1, 0);
	const news = useSelector(state => newsOf(state, truckId));
	const reachable = useSelector(state => state.link.reachable);
	const focused = useIsFocused();

	// A late record from a phone can land on any page, so all that are showing are read again.
	const reload = useEffectEvent(() => dispatch(readPages(path, params, pages?.length ?? 1)));
	const delay = useEffectEvent(() => (pages ? SETTLING_TIME : 0));
	useEffect(() => {
		if (!focused) return undefined;
		let wanted = true;
		const load = () =>
			reload().then(
				loaded => wanted && setList({ pages: loaded }),
				failure => wanted && setList(list => ({ ...list, error: failure })),
			);
		const timer = setTimeout(load, delay());
		return () => {
			wanted = false;
			clearTimeout(timer);
		};
	}, [focused, news, reachable, attempt]);

	const cursor = pages?.at(-1).next;
	async function loadOlder() {
		const older = await dispatch(readPages(path, { ...params, cursor }, 1));
		const stillFollows = list => list.pages.at(-1).next === cursor;
		setList(list => (stillFollows(list) ? { pages: [...list.pages, ...older] } : list));
	}

	return {
		items: pages?.flatMap(page => page.items),
		...{ error, retry, offline: error instanceof Unreachable },
		loadOlder: cursor ? loadOlder : undefined,
	};
}
