import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

export function TransferRows() {
	const navigation = useStackNavigation();
	return (
		<ListGroup>
			<ListRow
				icon="download-outline"
				title="Import"
				subtitle="Beanconqueror, Visualizer or a spreadsheet"
				onPress={() => navigation.navigate("Import")}
			/>
			<ListRow
				icon="share-outline"
				title="Export"
				subtitle="Everything, photos included"
				onPress={() => navigation.navigate("Export")}
			/>
		</ListGroup>
	);
}
