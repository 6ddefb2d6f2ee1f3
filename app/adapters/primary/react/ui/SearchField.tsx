import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps) {
	const { label, value, onChangeText } = props;
	return (
		<TextField
			isLabelHidden
			icon="search"
			placeholder={label}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			trailing={
				value !== "" && (
					<IconButton
						variant="plain"
						tone="faint"
						icon="close-circle"
						label="Clear search"
						onPress={() => onChangeText("")}
					/>
				)
			}
			{...props}
		/>
	);
}
