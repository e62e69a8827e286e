const MEGABYTE = 1024 * 1024;

export const LIMITS = {
	jsonBytes: 2 * MEGABYTE,
	fileBytes: 15 * MEGABYTE,
	importBytes: 2 * MEGABYTE,
	templateFields: 1500,
	optionsPerField: 100,
	damageMarks: 60,
	workflowSteps: 30,
	formsPerStep: 10,
	invoiceLines: 200,
	amount: 1_000_000,
	signaturePoints: 20_000,
	photosPerField: 20,
	defectsShown: 100,
	remarksPerDefect: 10,
	odometer: 9_999_999,
	pageSize: 100,
};
