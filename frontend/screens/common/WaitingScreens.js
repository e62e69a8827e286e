import { EmptyState, Skeleton } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";

export function LoadingScreen({ title = "Opening…" }) {
	return (
		<Screen title={title}>
			<Skeleton />
		</Screen>
	);
}

/** The app cannot go on until the user does something. */
export function StoppedScreen({ title, icon = "alert-circle-outline", message, action, children }) {
	return (
		<Screen title="Towing Driver Workflow" action={action}>
			<EmptyState icon={icon} tone="waiting" title={title}>
				{message}
			</EmptyState>
			{children}
		</Screen>
	);
}

/** For a link, or a screen left open, whose record has gone. */
export function GoneScreen({ title, onBack, children }) {
	return (
		<Screen title={title} onBack={onBack}>
			<EmptyState
				icon="search-outline"
				tone="quiet"
				title="This is no longer here"
				action={onBack && { label: "Go back", onPress: onBack }}
			>
				{children}
			</EmptyState>
		</Screen>
	);
}
