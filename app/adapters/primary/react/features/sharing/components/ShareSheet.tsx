import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ExpiredSessionBanner } from "@/app/adapters/primary/react/features/account/components/ExpiredSessionBanner";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Sheet } from "@/app/adapters/primary/react/ui/Sheet";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import { useShareSheet } from "../viewModels/useShareSheet";

type ShareSheetProps = { shotId: string; isOpen: boolean; onClose: () => void };
type ShareSheetBodyProps = ReturnType<typeof useShareSheet> & { onClose: () => void };

export function ShareSheet({ shotId, isOpen, onClose }: ShareSheetProps) {
	const viewModel = useShareSheet(shotId, isOpen, onClose);
	return (
		<Sheet
			isOpen={isOpen}
			onClose={onClose}
			title="Share this shot"
			message="Anyone with the link sees the recipe, bag, equipment, taste notes, curve and photo. Your name and e-mail stay private."
		>
			<ShareSheetBody {...viewModel} onClose={onClose} />
		</Sheet>
	);
}

function ShareSheetBody(props: ShareSheetBodyProps) {
	if (!props.isOnline) return <Banner icon="cloud-offline-outline" text="Sharing needs a connection" />;
	if (props.isSessionExpired) return <ExpiredSessionBanner onSignIn={props.openSignIn} />;
	return (
		<View style={styles.body}>
			{props.isLoading ? <LinkBox text="Checking for a link…" isBusy /> : <LookupResult {...props} />}
		</View>
	);
}

function LookupResult({ url, onClose, ...viewModel }: ShareSheetBodyProps) {
	return (
		<>
			<FormError message={viewModel.loadError} action={{ label: "Retry", onPress: viewModel.loadLink }} />
			{url === null && !viewModel.loadError && (
				<>
					<LinkBox text="No link yet" />
					<FormError message={viewModel.actionError} />
					<Button
						icon="link-outline"
						label="Create link"
						isBusy={viewModel.isCreating}
						onPress={viewModel.createLink}
					/>
					<Button variant="link" label="Cancel" onPress={onClose} />
				</>
			)}
			{url !== null && (
				<>
					<LinkBox text={url.replace(/^https?:\/\//, "")} />
					<View style={styles.buttons}>
						<Button
							variant="secondary"
							icon="copy-outline"
							label="Copy"
							onPress={() => viewModel.copyLink(url)}
							style={styles.fill}
						/>
						<Button
							icon="share-outline"
							label="Send"
							onPress={() => viewModel.sendLink(url)}
							style={styles.fill}
						/>
					</View>
					<FormError message={viewModel.actionError} />
					<Button
						variant="dangerLink"
						label="Disable"
						isBusy={viewModel.isDisabling}
						onPress={viewModel.disableLink}
					/>
				</>
			)}
		</>
	);
}

function LinkBox({ text, isBusy = false }: { text: string; isBusy?: boolean }) {
	return (
		<View role="status" style={styles.linkBox}>
			<Text variant="detail" tone="soft" numberOfLines={1} style={styles.fill}>
				{text}
			</Text>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={colors.crema} />
			) : (
				<Icon name="link-outline" size={18} tone="soft" />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	// Reserves the link box and both button rows, so that the sheet does not resize when the lookup ends.
	body: { minHeight: 2 * (sizes.control + spacing.gap) + sizes.touchTarget, gap: spacing.gap },
	linkBox: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.gap,
		minHeight: sizes.control,
		paddingHorizontal: spacing.card,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.fieldEdge,
		backgroundColor: colors.ground,
	},
	buttons: { flexDirection: "row", gap: 10 },
	fill: { flex: 1 },
});
