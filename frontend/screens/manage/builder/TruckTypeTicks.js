import { TRUCK_TYPE_LABELS } from "@towing/core/inspections/checklist";
import { withTypeToggled } from "@towing/core/inspections/coverage";
import { Tick } from "../../../components/Choices";
import { Labelled } from "../../../components/Input";
import { Inline, Spread } from "../../../components/Layout";

/** The types of truck that a form or a section is for. None means all. */
export function TruckTypeTicks({ label, help, value = [], onChange }) {
	const tick = (name, ticked, next) => (
		<Spread key={name} least={120}>
			<Tick label={name} value={ticked} onChange={() => onChange(next)} />
		</Spread>
	);
	return (
		<Labelled role="group" aria-label={label} {...{ label, help }}>
			<Inline wrap gap="s" style={{ rowGap: 0 }}>
				{tick("All trucks", value.length === 0, [])}
				{Object.entries(TRUCK_TYPE_LABELS).map(([type, name]) =>
					tick(name, value.includes(type), withTypeToggled(value, type)),
				)}
			</Inline>
		</Labelled>
	);
}
