import { rateCard } from "@towing/core/invoices/lines";
import { formatMoney } from "@towing/core/invoices/money";
import { chargesInWords } from "@towing/core/workflows/changes";
import { Card } from "../../../components/Card";
import { Tick } from "../../../components/Choices";
import { Stack } from "../../../components/Layout";
import { Switch } from "../../../components/Switch";
import { Text } from "../../../components/Text";
import { useCompany, useRecords } from "../../../store/hooks";

/** Which charges a service's invoices start with. With null, the rate card decides. */
export function InvoiceRates({ rateIds, onChange }) {
	const rates = rateCard(useRecords());
	const { currency } = useCompany();
	if (rates.length === 0) {
		return (
			<Text tone="quiet">Add your charges to the rate card, then choose among them here.</Text>
		);
	}
	const usual = rates.filter(({ prefill }) => prefill);
	const tick = ({ id, description, unitPrice }) => (
		<Tick
			key={id}
			label={description}
			aside={<Text tone="quiet">{formatMoney(unitPrice, currency)}</Text>}
			value={rateIds.includes(id)}
			onChange={ticked => onChange(ticked ? [...rateIds, id] : rateIds.filter(each => each !== id))}
		/>
	);
	return (
		<Card>
			<Switch
				label="Choose this service's charges"
				help={
					rateIds
						? "Its invoices start with those that you tick."
						: `Its invoices start with the usual ones: ${chargesInWords(usual) || "none"}.`
				}
				value={Boolean(rateIds)}
				onChange={own => onChange(own ? usual.map(({ id }) => id) : null)}
			/>
			{rateIds && <Stack gap="none">{rates.map(tick)}</Stack>}
		</Card>
	);
}
