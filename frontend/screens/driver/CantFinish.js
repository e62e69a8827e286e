import { COMMON_REASONS, ENDING_LABELS } from "@towing/core/jobs/endings";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Choices, optionsFrom } from "../../components/Choices";
import { Dialog } from "../../components/Dialog";
import { Input, Labelled } from "../../components/Input";
import { useSave } from "../../store/hooks";

/** Reports that a job under way has ended short. What is typed outlasts closing the dialog. */
export function CantFinish({ job }) {
	const save = useSave();
	const [open, setOpen] = useState(false);
	const [{ outcome, common, typed = "" }, setReport] = useState({});
	const [problems, setProblems] = useState({});

	function change(values) {
		setReport({ outcome, common, typed, ...values });
		setProblems({});
	}

	async function report() {
		const reason = [common, typed.trim()].filter(Boolean).join(". ");
		try {
			await save("endJob", { jobId: job.id, outcome, reason });
		} catch (error) {
			if (!error.details?.fields) throw error;
			setProblems(error.details.fields);
		}
	}

	return (
		<>
			<Button
				label="Can't finish this job"
				icon="hand-left-outline"
				onPress={() => setOpen(true)}
			/>
			{open && (
				<Dialog
					title="Can't finish this job"
					confirm={{ label: "Report to dispatch", onPress: report }}
					onClose={() => setOpen(false)}
				>
					<Labelled label="What happened?" problem={problems.outcome}>
						<Choices
							label="What happened?"
							options={optionsFrom(ENDING_LABELS)}
							value={outcome}
							onChange={chosen => chosen !== outcome && change({ outcome: chosen, common: null })}
						/>
					</Labelled>
					{outcome && (
						<>
							<Labelled label="Why?">
								<Choices
									label="Why?"
									options={COMMON_REASONS[outcome].map(label => ({ value: label, label }))}
									value={common}
									onChange={chosen => change({ common: chosen === common ? null : chosen })}
								/>
							</Labelled>
							<Input
								label={common ? "Anything to add? (optional)" : "Or type the reason"}
								value={typed}
								problem={problems.reason}
								onChange={text => change({ typed: text })}
							/>
						</>
					)}
				</Dialog>
			)}
		</>
	);
}
