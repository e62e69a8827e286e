export async function shareCsv(bytes, fileName) {
	const href = URL.createObjectURL(new Blob([bytes], { type: "text/csv" }));
	Object.assign(document.createElement("a"), { href, download: fileName }).click();
}
