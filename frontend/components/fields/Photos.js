import { useMemo, useState } from "react";
import { Image } from "react-native";
import { fileUri } from "../../store/documents";
import { useLoaded } from "../../store/hooks";
import { Dialog } from "../Dialog";
import { Tile } from "../Icon";
import { Inline } from "../Layout";
import { RADIUS } from "../scales";
import { Touchable } from "../Touchable";

const THUMBNAIL = 88;

function Photo({ url, label, style, resizeMode }) {
	const { value: uri, error } = useLoaded(useMemo(() => fileUri(url), [url]));
	if (!uri)
		return (
			<Tile
				icon={error ? "alert-circle-outline" : "image-outline"}
				tone={error ? "bad" : "quiet"}
				size={THUMBNAIL}
			/>
		);
	return (
		<Image
			source={{ uri }}
			alt={label}
			resizeMode={resizeMode}
			style={[{ borderRadius: RADIUS.tile }, style]}
		/>
	);
}

/** Thumbnails. A tap opens one, where it can be removed. */
export function Photos({ urls = [], onChange }) {
	const [open, setOpen] = useState();
	if (urls.length === 0) return null;

	function remove() {
		onChange(urls.filter(url => url !== open));
		setOpen(undefined);
	}

	return (
		<Inline wrap gap="s">
			{urls.map((url, index) => (
				<Touchable key={url} aria-label={`Photo ${index + 1}`} onPress={() => setOpen(url)}>
					<Photo url={url} label="" style={{ width: THUMBNAIL, height: THUMBNAIL }} />
				</Touchable>
			))}
			{open && (
				<Dialog
					title="Photo"
					confirm={{ label: "Remove photo", tone: "bad", onPress: remove }}
					onClose={() => setOpen(undefined)}
				>
					<Photo
						url={open}
						label="The photo"
						resizeMode="contain"
						style={{ width: "100%", height: 320 }}
					/>
				</Dialog>
			)}
		</Inline>
	);
}
