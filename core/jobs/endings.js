/** How a job can end short of completion. It stays open, at its step, until dispatch cancels it. */
export const ENDING_LABELS = {
	gone_on_arrival: "Gone on arrival",
	refused: "Refused",
	unsuccessful: "Unsuccessful",
};

export const describeEnding = ({ outcome, reason }) => `${ENDING_LABELS[outcome]}: ${reason}`;
