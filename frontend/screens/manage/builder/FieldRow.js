import { FIELD_TYPES } from "@towing/core/forms/fieldTypes";
import { withMergeLabels } from "@towing/core/forms/mergeFields";
import { describeTruckTypes } from "@towing/core/inspections/checklist";
import { capitalised, countOf } from "@towing/core/values/words";
import { memo } from "react";
import { View } from "react-native";
import { Icon, Tile } from "../../../components/Icon";
import { Inline, Stack } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { SPACE } from "../../../components/scales";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { DragHandle } from "../../../components/DragList";
import { iconOfType } from "./typeLooks";

const PRESSED_PART = {
	flex: 1,
	minWidth: 0,
	alignSelf: "stretch",
	flexDirection: "row",
	alignItems: "center",
	gap: SPACE.m,
	paddingRight: SPACE.m,
};

export function titleOfField({ label, text, type }) {
	const words = label || (text && withMergeLabels(text.slice(0, 200)));
	return (
		words || `New ${FIELD_TYPES[type].name.toLowerCase()}${type === "section" ? "" : " field"}`
	);
}

function trucksPill({ truckTypes }, unasked) {
	if (unasked) return { label: "No truck gets this", icon: "bus-outline", tone: "waiting" };
	if (!truckTypes?.length) return undefined;
	return { label: capitalised(describeTruckTypes(truckTypes)), icon: "bus-outline", tone: "brand" };
}

/**
 * A field's line in the list. `condition` is its condition in words, and `held` a section's count.
 * An `unasked` section is for none of the trucks that the form is for.
 */
export const FieldRow = memo(function FieldRow({
	field,
	held,
	unasked,
	condition,
	problem,
	open,
	wide,
	session,
}) {
	const isSection = field.type === "section";
	const pills = [
		problem && { label: "Needs mending", icon: "warning", tone: "waiting" },
		trucksPill(field, unasked),
		field.critical && { label: "Critical", icon: "alert-circle", tone: "bad" },
		condition && { label: `When ${condition}`, icon: "git-branch-outline" },
	].filter(Boolean);
	const kind = isSection ? countOf(held, "field") : FIELD_TYPES[field.type].name;
	const caption = [
		...(wide ? [] : pills.map(({ label }) => label)),
		field.photoOnFail && "Photo on a fail",
		kind,
		field.required && "Required",
	];
	return (
		<Inline gap="none" style={{ flex: 1 }}>
			<DragHandle itemKey={field.key} />
			<Touchable
				aria-expanded={open}
				style={PRESSED_PART}
				onPress={() => session.open(open ? null : field.key)}
			>
				{!isSection && <Tile icon={iconOfType(field.type)} size={40} />}
				<Stack grow gap="none" style={{ minWidth: wide ? 120 : 0 }}>
					<Text
						kind={isSection ? "heading" : "strong"}
						tone={field.label || field.text ? "text" : "quiet"}
						numberOfLines={1}
					>
						{titleOfField(field)}
					</Text>
					<Text kind="caption" tone={problem ? "waiting" : "quiet"} numberOfLines={1}>
						{problem ?? caption.filter(Boolean).join(" · ")}
					</Text>
				</Stack>
				{wide &&
					pills.map(pill => (
						<View key={pill.icon} style={{ flexShrink: 1, maxWidth: 260 }}>
							<Pill {...pill} oneLine />
						</View>
					))}
				<Icon name={open ? "chevron-up" : "chevron-down"} size={18} />
			</Touchable>
		</Inline>
	);
});
