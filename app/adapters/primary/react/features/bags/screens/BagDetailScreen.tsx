import { useSafeAreaInsets } from "react-native-safe-area-context";

import { describeShotChanges } from "@/app/adapters/primary/react/features/dialIn/shotChanges";
import { DeletedRecordState } from "@/app/adapters/primary/react/features/records/components/DeletedRecordState";
import { ShotRow } from "@/app/adapters/primary/react/features/shots/components/ShotRow";
import { useTemperatureUnit } from "@/app/adapters/primary/react/features/shots/viewModels/useTemperatureUnit";
import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { ErrorState } from "@/app/adapters/primary/react/ui/ErrorState";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { RecyclingList } from "@/app/adapters/primary/react/ui/RecyclingList";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { BagDetailHeader } from "../components/BagDetailHeader";
import { RowSeparator } from "../components/RowSeparator";
import { type BagDetail, useBagDetail, useBagShots } from "../viewModels/useBagDetail";

export function BagDetailScreen({ route, navigation }: ScreenProps<"BagDetail">) {
	const { bagId } = route.params;
	const query = useBagDetail(bagId);
	return (
		<StackScreen
			title="Bag"
			isScrollable={false}
			trailing={
				query.data && (
					<IconButton
						icon="create-outline"
						label="Edit bag"
						onPress={() => navigation.navigate("BagForm", { bagId })}
					/>
				)
			}
		>
			<QueryState query={query} errorTitle="This bag couldn’t be loaded">
				{(detail) => (detail ? <BagShotList detail={detail} /> : <DeletedRecordState noun="bag" />)}
			</QueryState>
		</StackScreen>
	);
}

function BagShotList({ detail }: { detail: BagDetail }) {
	const today = useToday();
	const temperatureUnit = useTemperatureUnit();
	const { bottom } = useSafeAreaInsets();
	const { shots, loadNextPage, hasError, refetch } = useBagShots(detail.bag.id);
	return (
		<RecyclingList
			data={shots}
			extraData={today}
			keyExtractor={(shot) => shot.id}
			renderItem={({ item: shot, index }) => (
				<ShotRow
					shot={shot}
					title={formatDayAndTime(shot.pulled_at, today)}
					caption={describeShotChanges(shots[index + 1], shot, detail.equipment, temperatureUnit)}
				/>
			)}
			ListHeaderComponent={<BagDetailHeader detail={detail} today={today} />}
			ListFooterComponent={
				hasError ? <ErrorState title="Its shots couldn’t be loaded" onRetry={refetch} /> : null
			}
			ItemSeparatorComponent={RowSeparator}
			onEndReached={loadNextPage}
			onEndReachedThreshold={2}
			// By default the list scrolls to keep its first row still when the header's height changes.
			maintainVisibleContentPosition={{ disabled: true }}
			showsVerticalScrollIndicator={false}
			contentContainerStyle={{ paddingBottom: spacing.margin + bottom }}
		/>
	);
}
