import { documentTitle } from "@towing/core/documents/document";
import { useMemo } from "react";
import { useDispatch } from "react-redux";
import { LoadFailure, Skeleton } from "../../components/EmptyState";
import { DocumentPage } from "../../components/Paper";
import { Screen } from "../../components/Screen";
import { SHARE_LABEL } from "../../services/printer";
import { documentPage, shareDocument } from "../../store/documents";
import { useLoaded } from "../../store/hooks";

/** A locked record, read-only. `document` is as `documentHtml` takes it, and must be memoised. */
export function DocumentView({ document, children, ...header }) {
	const dispatch = useDispatch();
	const page = useLoaded(useMemo(() => documentPage(document), [document]));
	const title = documentTitle(document);
	return (
		<Screen
			fixed
			title={title}
			action={{ label: SHARE_LABEL, onPress: () => dispatch(shareDocument(document)) }}
			{...header}
		>
			{page.error && <LoadFailure {...page} />}
			{page.value && <DocumentPage title={title} html={page.value} />}
			{!page.value && !page.error && <Skeleton />}
			{children}
		</Screen>
	);
}
