import { useState } from "react";
import { Button } from "../../components/Button";

const MORE_AT_A_TIME = 50;

/** `children(shown)` draws the `first` few items, and a button below brings more. */
export function ShortList({ items, first, children }) {
	const [most, setMost] = useState(first);
	const hidden = items.length - most;
	return (
		<>
			{children(items.slice(0, most))}
			{hidden > 0 && (
				<Button
					kind="link"
					label={
						hidden > MORE_AT_A_TIME
							? `Show ${MORE_AT_A_TIME} more of ${hidden}`
							: `Show ${hidden} more`
					}
					onPress={() => setMost(most + MORE_AT_A_TIME)}
				/>
			)}
		</>
	);
}
