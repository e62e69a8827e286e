import { effectOfSignOff } from "@towing/core/inspections/signOff";
import { listLabels } from "@towing/core/values/words";
import { Notice } from "../../../components/Notice";
import { useRecords } from "../../../store/hooks";

const TONES = { grounded: "bad", returned: "good", in_service: "brand", retired: "brand" };

/** What signing off `defects` does to their truck, and what still grounds it. */
export function ServiceNotice({ defects }) {
	const { service, headline, grounding } = effectOfSignOff(useRecords(), defects);
	return (
		<Notice tone={TONES[service]} title={headline}>
			{grounding.length > 0 && `Still to sign off: ${listLabels(grounding, Infinity)}`}
		</Notice>
	);
}
