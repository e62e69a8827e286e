import {
	describeAge,
	describeFindings,
	findingsOf,
	particularsOf,
} from "@towing/core/inspections/report";
import { describeResult } from "@towing/core/inspections/results";
import { VALIDITY_LABELS, expiryOf, validityOf } from "@towing/core/inspections/validity";
import { formatMoment } from "@towing/core/values/time";
import { Card } from "../../../components/Card";
import { Tile } from "../../../components/Icon";
import { Divider, Inline, Spread, Stack } from "../../../components/Layout";
import { Text } from "../../../components/Text";
import { useMoment, useRecords } from "../../../store/hooks";

const LOOKS = {
	valid: { icon: "shield-checkmark", tone: "good", reason: expiry => `Until ${expiry}` },
	expired: { icon: "time", tone: "bad", reason: expiry => `It ran out on ${expiry}.` },
	failed: { icon: "ban", tone: "bad", reason: () => "A major defect was found." },
	grounded: {
		icon: "ban",
		tone: "bad",
		reason: () => "A major defect took the truck out of service. It needs a new inspection.",
	},
	not_pre_trip: {
		icon: "information-circle",
		tone: "waiting",
		reason: () => "This report does not clear the truck for the road.",
	},
};

/** What an officer asks first: whether it is valid, for which truck, and whose. */
export function Standing({ inspection }) {
	const { at, offsetAt } = useMoment();
	const validity = validityOf(inspection, useRecords(), at);
	const { icon, tone, reason } = LOOKS[validity];
	const expiry = expiryOf(inspection.submittedAt);
	const { truckPlate, company } = inspection.facts;
	return (
		<Card tone={tone} outline={tone} role="group" aria-label="Validity">
			<Inline>
				<Tile icon={icon} tone={tone} size={56} />
				<Stack grow gap="none">
					<Text kind="display" tone={tone}>
						{VALIDITY_LABELS[validity]}
					</Text>
					<Text kind="heading">{describeAge(inspection, at)}</Text>
				</Stack>
			</Inline>
			<Text kind="heading">{reason(formatMoment(expiry, offsetAt(expiry)))}</Text>
			<Divider />
			<Stack gap="none">
				<Text kind="display">{truckPlate}</Text>
				<Text kind="title">{describeResult(inspection)}</Text>
				<Text kind="heading">{describeFindings(findingsOf(inspection))}</Text>
			</Stack>
			<Divider />
			<Stack gap="none">
				<Text kind="heading">{company.name}</Text>
				{Boolean(company.licenceNumber) && (
					<Text kind="heading">{`Licence ${company.licenceNumber}`}</Text>
				)}
				{Boolean(company.address) && <Text>{company.address}</Text>}
			</Stack>
		</Card>
	);
}

// In characters: what fits beside another value on the narrowest phone.
const SHORT_VALUE = 14;

export const Particulars = ({ inspection }) => (
	<Card>
		<Inline top wrap>
			{particularsOf(inspection).map(([label, value, detail]) => (
				<Spread key={label} least={value.length > SHORT_VALUE ? 280 : 120}>
					<Text kind="label">{label}</Text>
					<Text kind="heading">{value}</Text>
					{Boolean(detail) && <Text tone="quiet">{detail}</Text>}
				</Spread>
			))}
		</Inline>
	</Card>
);
