import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Avatar } from "@/app/adapters/primary/react/ui/Avatar";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import { useAccountDetails } from "../viewModels/useAccountDetails";

export function AccountScreen({ navigation }: ScreenProps<"Account">) {
	const { profile, isOnline, passwordChange } = useAccountDetails();
	const { email, display_name } = profile;
	return (
		<StackScreen title="Account">
			<View style={styles.identity}>
				<Avatar name={display_name ?? email} size={72} />
				<Text variant="heading" align="center" style={styles.email}>
					{email}
				</Text>
				<Text variant="detail" tone="soft" align="center">
					Your account holds your name, e-mail address, journal and photos. No ads, no tracking.
				</Text>
			</View>
			{!isOnline && <Banner icon="cloud-offline-outline" text="Account changes need a connection" />}
			<ListGroup>
				<ListRow
					icon="person-outline"
					title="Your name"
					subtitle={display_name ?? "Add the name your team sees on your shots"}
					disabled={!isOnline}
					onPress={() => navigation.navigate("DisplayName")}
				/>
				<ListRow
					icon="key-outline"
					title="Change password"
					subtitle="Confirmed with a code by e-mail"
					disabled={!isOnline}
					onPress={() => passwordChange.requestConfirmation(email)}
				/>
				<ListRow
					icon="trash-outline"
					title="Delete account"
					subtitle="Also erases any workspace that you don’t share"
					tone="danger"
					disabled={!isOnline}
					onPress={() => navigation.navigate("DeleteAccount")}
				/>
			</ListGroup>
			<ConfirmSheet
				{...passwordChange.sheetProps}
				title="Change your password?"
				message="We’ll e-mail you a code. Your other phones will ask you to sign in again, and keep their changes."
				confirmLabel="Send code"
			/>
		</StackScreen>
	);
}

const styles = StyleSheet.create({
	identity: { alignItems: "center", gap: spacing.sm, padding: spacing.margin },
	email: { alignSelf: "stretch" },
});
