import { formsOfStarter } from "@towing/core/workflows/copying";
import { gateBetween } from "@towing/core/workflows/gates";
import { Fragment } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { Dialog } from "../../../components/Dialog";
import { Row, RowGroup } from "../../../components/Row";
import { SPACE } from "../../../components/scales";
import { Text } from "../../../components/Text";
import { useRecords } from "../../../store/hooks";
import { copyWorkflowStarter } from "../../../store/workflows";
import { FormLine, Gate, Stop } from "./StepLine";

function whatBecomesOf(template) {
	if (!template) return "Will be copied in and published";
	return template.published ? "Your own will be used" : "Your draft of it will be published";
}

export function StarterDialog({ starter, onCopied, onClose }) {
	const dispatch = useDispatch();
	const records = useRecords();
	const { serviceType, about, steps } = starter;
	const copy = () => dispatch(copyWorkflowStarter(starter)).then(onCopied);
	const stop = (step, index) => {
		const gate = gateBetween(step, steps[index + 1]);
		return (
			<Fragment key={step.key}>
				<Stop number={index + 1} isLast={index === steps.length - 1}>
					<Text kind="strong" style={{ marginTop: SPACE.xs }}>
						{step.label}
					</Text>
					{step.forms.map(({ title }) => (
						<FormLine key={title} title={title} />
					))}
				</Stop>
				{gate && <Gate type={gate} />}
			</Fragment>
		);
	};
	return (
		<Dialog
			title={serviceType}
			message={about}
			confirm={{ label: "Copy this starter", onPress: copy }}
			onClose={onClose}
		>
			<View>{steps.map(stop)}</View>
			<RowGroup label="Its forms">
				{formsOfStarter(starter, records).map(({ form, template }) => (
					<Row key={form.title} title={form.title} detail={whatBecomesOf(template)} />
				))}
			</RowGroup>
			<Text kind="caption">You can change the steps before you publish them.</Text>
		</Dialog>
	);
}
