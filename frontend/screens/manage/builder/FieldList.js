import { describeCondition } from "@towing/core/forms/conditions";
import { gapsFor, spanOf, withMoved } from "@towing/core/forms/editing";
import { typesByField } from "@towing/core/inspections/coverage";
import { memo, useEffect, useMemo, useRef, useState } from "react";
import { View, useWindowDimensions } from "react-native";
import { DragList } from "../../../components/DragList";
import { Stack } from "../../../components/Layout";
import { RADIUS, SPACE } from "../../../components/scales";
import { useLook } from "../../../context/Look";
import { FieldEditor } from "./FieldEditor";
import { FieldRow, titleOfField } from "./FieldRow";

const ROW_HEIGHT = 60;
const WIDE = 560;

const opensCard = (fields, index) =>
	index === 0 || index === fields.length || fields[index].type === "section";

/** A row, drawn as its part of its section's card. */
const Item = memo(function Item({ first, last, height, fields, kind, onEditorHeight, ...row }) {
	const { colours, tones } = useLook();
	const { field, open, problem, session } = row;
	const card = [
		{
			backgroundColor: open ? colours.inset : colours.card,
			borderColor: colours.edge,
			borderLeftWidth: 1,
			borderRightWidth: 1,
			overflow: "hidden",
		},
		first && {
			marginTop: SPACE.m,
			borderTopLeftRadius: RADIUS.card,
			borderTopRightRadius: RADIUS.card,
		},
		last && {
			borderBottomWidth: 1,
			borderBottomLeftRadius: RADIUS.card,
			borderBottomRightRadius: RADIUS.card,
		},
	];
	const marker = {
		position: "absolute",
		top: 0,
		bottom: 0,
		width: 3,
		backgroundColor: tones.brand.solid,
	};
	return (
		<View style={card}>
			<View style={{ height: height - Number(last), borderTopWidth: 1, borderColor: colours.edge }}>
				<FieldRow {...row} />
			</View>
			{open && (
				<View onLayout={event => onEditorHeight(event.nativeEvent.layout.height)}>
					<FieldEditor {...{ field, fields, kind, problem, session }} />
				</View>
			)}
			{open && <View style={marker} />}
		</View>
	);
});

/** The form's fields, one of them open. `settled` lags a little, and is read for what rows say. */
export function FieldList({ definition, settled, problems, session, header, footer }) {
	const { fields, kind } = definition;
	const { openKey } = session;
	const list = useRef();
	const [[width, headerHeight], setTop] = useState([0, 0]);
	const [editorHeight, setEditorHeight] = useState(0);
	const height = Math.ceil(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
	const byKey = useMemo(() => new Map(settled.fields.map(field => [field.key, field])), [settled]);
	const askedOf = useMemo(() => typesByField(settled), [settled]);

	const tops = [headerHeight];
	for (const [index, { key }] of fields.entries()) {
		const extra = (opensCard(fields, index) ? SPACE.m : 0) + (key === openKey ? editorHeight : 0);
		tops.push(tops[index] + height + extra);
	}

	const openAt = fields.findIndex(({ key }) => key === openKey);
	useEffect(() => list.current.reveal(openKey), [openKey, openAt, editorHeight]);

	function renderItem({ item: field, index }) {
		const open = field.key === openKey;
		const [start, end] = field.type === "section" ? spanOf(fields, field.key) : [0, 1];
		return (
			<Item
				{...{ field, open, height, kind, session }}
				first={opensCard(fields, index)}
				last={opensCard(fields, index + 1)}
				fields={open ? fields : undefined}
				held={end - start - 1}
				unasked={field.type === "section" && askedOf.get(field.key)?.length === 0}
				condition={field.showIf && describeCondition(field.showIf, byKey)}
				problem={problems.get(field.key)}
				wide={width >= WIDE}
				onEditorHeight={setEditorHeight}
			/>
		);
	}

	return (
		<DragList
			ref={list}
			items={fields}
			tops={tops}
			titleOf={titleOfField}
			gapsFor={key => gapsFor(fields, key)}
			onDrop={(key, gap) => session.changeFields(all => withMoved(all, key, gap))}
			renderItem={renderItem}
			ListHeaderComponent={
				<Stack
					style={{ paddingTop: SPACE.l }}
					onLayout={({ nativeEvent: { layout } }) => setTop([layout.width, layout.height])}
				>
					{header}
				</Stack>
			}
			ListFooterComponent={<View style={{ paddingVertical: SPACE.l }}>{footer}</View>}
		/>
	);
}
