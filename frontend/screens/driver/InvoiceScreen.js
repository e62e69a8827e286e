import { readTypedInvoice } from "@towing/core/invoices/draft";
import { PAYMENT_LABELS, rateCard, typedLineFrom } from "@towing/core/invoices/lines";
import { formatMoney } from "@towing/core/invoices/money";
import { maySetPrices } from "@towing/core/invoices/permissions";
import { overtakenCallOut } from "@towing/core/jobs/endings";
import { describeVehicle } from "@towing/core/jobs/vehicle";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Choices";
import { Dialog } from "../../components/Dialog";
import { Labelled, Problem } from "../../components/Input";
import { Divider, Inline, Stack } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { DraftPill } from "../../components/records/SyncStatus";
import { Row, RowGroup } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useReveal } from "../../components/useReveal";
import { leaveDraft } from "../../navigation/leaveDraft";
import { tell } from "../../services/toasts";
import { draftChanged, draftDropped } from "../../store/drafts";
import { useCompany, useDraft, useMe, useRecords } from "../../store/hooks";
import { issueInvoice, keyedLine } from "../../store/invoices";
import { FinishedDraftScreen } from "./FinishedDraftScreen";
import { InvoiceLine } from "./InvoiceLine";

const BLANK_LINE = { description: "", qty: "1", unitPrice: "" };

function Totals({ totals, taxRatePct, money }) {
	const figure = (label, amount, kind) => (
		<Inline role="group" aria-label={label}>
			<Text grow kind={kind}>
				{label}
			</Text>
			<Text kind={kind}>{totals ? money(amount) : "–"}</Text>
		</Inline>
	);
	return (
		<Card>
			{figure("Subtotal", totals?.subtotal)}
			{figure(`Tax (${taxRatePct}%)`, totals?.tax)}
			<Divider />
			{figure("Total", totals?.total, "title")}
		</Card>
	);
}

function ChargeChooser({ setsPrices, money, onChoose, onClose }) {
	const rates = rateCard(useRecords());
	const stuck = !setsPrices && rates.length === 0;
	const choose = line => () => {
		onChoose(keyedLine(line));
		onClose();
	};
	return (
		<Dialog
			title="Add a charge"
			message={stuck && "The rate card is empty. Ask the office to issue this invoice."}
			onClose={onClose}
		>
			<RowGroup>
				{rates.map(rate => (
					<Row
						key={rate.id}
						title={rate.description}
						detail={money(rate.unitPrice)}
						onPress={choose(typedLineFrom(rate))}
					/>
				))}
				{setsPrices && <Row title="Something else" onPress={choose(BLANK_LINE)} />}
			</RowGroup>
		</Dialog>
	);
}

function Invoice({ draft, job, navigation }) {
	const dispatch = useDispatch();
	const actor = useMe();
	const records = useRecords();
	const { currency, taxRatePct, features } = useCompany();
	const { scrollRef, anchor, show } = useReveal();
	const [checked, setChecked] = useState(false);
	const [dialog, setDialog] = useState();
	const setsPrices = maySetPrices(actor, features);
	const { lines, totals, problems } = readTypedInvoice(draft, taxRatePct, {
		ratesIn: !setsPrices && records,
		paymentMethods: features.paymentMethods,
	});
	const money = amount => formatMoney(amount, currency);
	const change = values => void dispatch(draftChanged({ id: draft.id, ...values }));
	const replaceLine = (old, ...replacement) =>
		change({ lines: draft.lines.flatMap(line => (line === old ? replacement : line)) });

	function review() {
		const badLine = draft.lines.find((_, index) => !lines[index].line);
		const unfinished = badLine?.key ?? Object.keys(problems).find(name => problems[name]);
		setChecked(true);
		if (unfinished) show(unfinished);
		else setDialog("confirm");
	}

	async function issue() {
		await dispatch(
			issueInvoice(
				draft,
				lines.map(({ line }) => line),
			),
		);
		leaveDraft(navigation, draft);
		dispatch(draftDropped(draft.id));
		tell("Invoice issued.");
	}

	return (
		<Screen
			eyebrow={describeVehicle(job.vehicle) || job.customerName}
			title={draft.isCallOut ? "Call-out invoice" : "Invoice"}
			aside={<DraftPill />}
			scrollRef={scrollRef}
			onBack={navigation.goBack}
			action={{
				label: totals ? `Issue invoice · ${money(totals.total)}` : "Issue invoice",
				onPress: review,
			}}
		>
			{overtakenCallOut(job) && (
				<Notice title="This replaces the call-out invoice">
					That one becomes void, so keep its charges here if they still apply.
				</Notice>
			)}
			{draft.lines.map((typed, index) => (
				<InvoiceLine
					key={typed.key}
					ref={anchor(typed.key)}
					{...{ typed, checked, money, setsPrices, number: index + 1, ...lines[index] }}
					onChange={values => replaceLine(typed, { ...typed, ...values })}
					onRemove={() => replaceLine(typed)}
				/>
			))}
			<Stack ref={anchor("lines")}>
				<Button label="Add a charge" icon="add" onPress={() => setDialog("charges")} />
				{!setsPrices && (
					<Text kind="caption" centred>
						Prices come from the rate card. Only the office can change them.
					</Text>
				)}
				<Problem>{checked && problems.lines}</Problem>
			</Stack>
			<Totals totals={totals} taxRatePct={taxRatePct} money={money} />
			<Labelled
				ref={anchor("paymentMethod")}
				label="Payment"
				problem={checked && problems.paymentMethod}
			>
				<Choices
					label="Payment"
					options={features.paymentMethods.map(value => ({ value, label: PAYMENT_LABELS[value] }))}
					value={draft.paymentMethod}
					onChange={paymentMethod => change({ paymentMethod })}
				/>
			</Labelled>
			{dialog === "charges" && (
				<ChargeChooser
					setsPrices={setsPrices}
					money={money}
					onChoose={line => change({ lines: [...draft.lines, line] })}
					onClose={() => setDialog(undefined)}
				/>
			)}
			{dialog === "confirm" && totals && (
				<Dialog
					title={`Issue for ${money(totals.total)}?`}
					message={`Payment: ${PAYMENT_LABELS[draft.paymentMethod].toLowerCase()}. An issued invoice cannot be edited, only voided.`}
					confirm={{ label: "Issue now", onPress: issue }}
					closeLabel="Keep editing"
					onClose={() => setDialog(undefined)}
				/>
			)}
		</Screen>
	);
}

export function InvoiceScreen({ navigation, route }) {
	const draft = useDraft(route.params.draftId);
	const job = useRecords().jobs[draft?.jobId];
	if (!job || !draft.isInvoice)
		return <FinishedDraftScreen title="Invoice" navigation={navigation} route={route} />;
	return <Invoice draft={draft} job={job} navigation={navigation} />;
}
