import { PAYMENT_LABELS } from "../invoices/lines.js";
import { formatMoney } from "../invoices/money.js";
import { amountOfLine } from "../invoices/totals.js";
import { markup } from "./html.js";
import { momentIn } from "./moments.js";
import { detailsTable, heading, jobDetails, table } from "./parts.js";

function chargesTable({ lines, subtotal, tax, total, taxRatePct, currency }) {
	const money = amount => formatMoney(amount, currency);
	const row = (style, [first, ...figures]) =>
		markup`<tr><td class="${style}">${first}</td>${figures.map(
			figure => markup`<td class="right ${style}">${figure}</td>`,
		)}</tr>`;
	return table(
		["48%", "13%", "18%", "21%"],
		[
			row("quiet", ["Description", "Qty", "Price", "Amount"]),
			lines.map(line =>
				row("line", [line.description, line.qty, money(line.unitPrice), money(amountOfLine(line))]),
			),
			row("strong", ["Subtotal", "", "", money(subtotal)]),
			row("line", [`Tax (${taxRatePct}%)`, "", "", money(tax)]),
			row("total", [`Total (${currency})`, "", "", money(total)]),
		],
	);
}

export const invoiceLayout = {
	title({ number, setAside }) {
		if (number) return `Invoice ${number}`;
		return setAside ? "Invoice (not numbered)" : "Invoice (number pending)";
	},
	files: () => [],
	notice({ status, voidReason, number }) {
		if (status === "void") return `Void: ${voidReason}`;
		return !number && "Provisional. This invoice gets its number when it reaches the office.";
	},
	body: invoice => [
		detailsTable([
			["Issued", momentIn(invoice.facts, invoice.issuedAt)],
			...jobDetails(invoice.facts),
			["Payment", PAYMENT_LABELS[invoice.paymentMethod]],
		]),
		heading("Charges"),
		chargesTable(invoice),
	],
};
