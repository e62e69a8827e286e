import { createContext, use, useMemo, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useLook } from "../../context/Look";
import { fileUri } from "../../store/documents";
import { useLoaded } from "../../store/hooks";
import { Icon, tinted } from "../Icon";
import { Inline } from "../Layout";
import { RADIUS, SPACE } from "../scales";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { PhotoViewer } from "./PhotoViewer";

/** The URLs of the form's photos that were chosen from the library, and not taken on the spot. */
export const LibraryPhotos = createContext();

const FROM_LIBRARY = "From library";

const FRAME = {
	aspectRatio: 4 / 3,
	alignItems: "center",
	justifyContent: "center",
	borderRadius: RADIUS.tile,
	overflow: "hidden",
};

// Two across a phone, and four across a desk's column.
const TILE = { width: "50%", maxWidth: 172, padding: SPACE.xs, gap: SPACE.xs };
const GRID = { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs };

function EmptySlot({ name, onPress }) {
	const { tones } = useLook();
	const Box = onPress ? Touchable : View;
	const tone = onPress ? "brand" : "quiet";
	return (
		<Box style={TILE} {...(onPress && { onPress, "aria-label": `Take photo: ${name}` })}>
			<View style={[FRAME, tinted(tones[tone])]}>
				{onPress ? (
					<Icon name="camera" tone={tone} size={28} />
				) : (
					<Text kind="caption">No photo</Text>
				)}
			</View>
			<Text kind="strong">{name}</Text>
		</Box>
	);
}

function PhotoTile({ url, caption, number, onRetake, onRemove }) {
	const { tones } = useLook();
	const [open, setOpen] = useState(false);
	const { value: uri, error } = useLoaded(useMemo(() => fileUri(url), [url]));
	const source = use(LibraryPhotos)?.includes(url) && FROM_LIBRARY;
	const name = [`Photo ${number}`, caption, source].filter(Boolean).join(", ");
	const closing = work =>
		work &&
		(async () => {
			await work();
			setOpen(false);
		});
	return (
		<>
			<Touchable aria-label={name} style={TILE} onPress={() => setOpen(true)}>
				<View style={[FRAME, tinted(tones[error ? "bad" : "quiet"])]}>
					{Boolean(uri) && <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} />}
					{Boolean(error) && (
						<Text kind="caption" tone="bad" centred>
							Not on this device
						</Text>
					)}
				</View>
				{Boolean(caption) && <Text kind="strong">{caption}</Text>}
				{Boolean(source) && (
					<Inline gap="xs">
						<Icon name="images-outline" tone="waiting" size={14} />
						<Text kind="badge" tone="waiting">
							{source}
						</Text>
					</Inline>
				)}
			</Touchable>
			{open && (
				<PhotoViewer
					title={caption || `Photo ${number}`}
					note={source}
					uri={uri}
					onRetake={closing(onRetake)}
					onRemove={closing(onRemove)}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
}

/** A tile for each `{ url?, caption? }`. Without `onTake` and `onRemove`, they can only be viewed. */
export function PhotoTiles({ photos, onTake, onRemove }) {
	if (photos.length === 0) return null;
	const tile = ({ url, caption }, index) => {
		const take = onTake && (() => onTake(index));
		if (!url)
			return <EmptySlot key={index} name={caption || `Photo ${index + 1}`} onPress={take} />;
		return (
			<PhotoTile
				key={index}
				{...{ url, caption }}
				number={index + 1}
				onRetake={take}
				onRemove={onRemove && (() => onRemove(index))}
			/>
		);
	};
	return <View style={GRID}>{photos.map(tile)}</View>;
}

/** A plain list of photos. A tap opens one, where it can be retaken or removed. */
export const Photos = ({ urls = [], onChange, onRetake }) => (
	<PhotoTiles
		photos={urls.map(url => ({ url }))}
		onTake={onRetake}
		onRemove={onChange && (index => onChange(urls.filter((_, at) => at !== index)))}
	/>
);
