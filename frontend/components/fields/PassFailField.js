import { RESULT_LABELS, resultsOf } from "@towing/core/forms/types/passFail";
import { findingIn } from "@towing/core/inspections/results";
import { LIMITS } from "@towing/core/limits";
import { useState } from "react";
import { Button, IconButton } from "../Button";
import { Choices, Tick } from "../Choices";
import { Input } from "../Input";
import { Inline, Stack } from "../Layout";
import { Pill } from "../Pill";
import { SEVERITY_PILLS } from "../records/statusLooks";
import { IconLine } from "../Row";
import { Text } from "../Text";
import { FieldCard } from "./FieldCard";
import { Photos } from "./Photos";

const RESULTS = [
	{ value: "pass", icon: "checkmark", tone: "good" },
	{ value: "fail", icon: "close", tone: "bad" },
	{ value: "na", tone: "quiet" },
].map(option => ({ ...option, label: RESULT_LABELS[option.value] }));

function ListedDefects({ field, chosen = [], onChange }) {
	const labels = field.defects.map(({ label }) => label);
	return (
		<Stack gap="none">
			{field.defects.map(({ label, severity }, index) => (
				<Tick
					key={index}
					label={label}
					tone="bad"
					value={chosen.includes(label)}
					aside={<Pill {...SEVERITY_PILLS[field.critical ? "major" : severity]} />}
					onChange={ticked =>
						onChange(labels.filter(each => (each === label ? ticked : chosen.includes(each))))
					}
				/>
			))}
		</Stack>
	);
}

export function PassFailField({ field, answer = {}, problem, facts, past, onChange, onAddPhoto }) {
	const [asked, setAsked] = useState(false);
	const failed = answer.result === "fail";
	const noting = asked || failed || Boolean(answer.note) || answer.photos?.length > 0;
	const grounds = !facts.job && findingIn(field, answer)?.severity === "major";
	const change = part => onChange({ ...answer, ...part });
	const { defects: _ofAFail, ...withoutDefects } = answer;

	const aside = (
		<Inline gap="s">
			{field.critical && <Pill label="Critical" icon="alert-circle" tone="bad" />}
			{!noting && (
				<IconButton
					label="Add a note or photo"
					icon="camera-outline"
					onPress={() => setAsked(true)}
				/>
			)}
		</Inline>
	);
	return (
		<FieldCard field={field} problem={problem} alarming={failed} aside={aside}>
			{Boolean(past) && (
				<IconLine icon="time-outline" tone="waiting">
					{past}
				</IconLine>
			)}
			{!field.failOnly && (
				<Choices
					label={field.label}
					options={RESULTS.filter(({ value }) => resultsOf(field).includes(value))}
					value={answer.result}
					onChange={result =>
						onChange({ ...(result === "fail" ? answer : withoutDefects), result })
					}
				/>
			)}
			{failed && field.photoOnFail && !answer.photos?.length && (
				<Button
					icon="camera"
					tone="brand"
					label="Take a photo of the defect"
					onPress={() => onAddPhoto()}
				/>
			)}
			{failed && field.defects?.length > 0 && (
				<ListedDefects
					field={field}
					chosen={answer.defects}
					onChange={defects => change({ defects })}
				/>
			)}
			{noting && (
				<Inline gap="s">
					<Stack grow>
						<Input
							bare
							label="Note"
							placeholder={failed ? "What is wrong?" : "Note"}
							value={answer.note}
							onChange={note => change({ note })}
						/>
					</Stack>
					{(answer.photos?.length ?? 0) < LIMITS.photosPerField && (
						<IconButton
							label="Add a photo"
							icon="camera"
							tone="brand"
							onPress={() => onAddPhoto()}
						/>
					)}
				</Inline>
			)}
			<Photos
				urls={answer.photos}
				onChange={photos => change({ photos })}
				onRetake={index => onAddPhoto({ index })}
			/>
			{grounds && <Text tone="bad">This takes {facts.truckPlate} out of service.</Text>}
		</FieldCard>
	);
}
