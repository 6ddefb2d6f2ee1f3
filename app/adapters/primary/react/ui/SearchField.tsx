import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

type SearchFieldProps = Omit<TextFieldProps, "value"> & { onChangeText: (text: string) => void };

/** Holds its own text, so that a keystroke does not wait for its results. */
export function SearchField({ onChangeText, ...props }: SearchFieldProps) {
	const inputRef = useRef<TextInput>(null);
	const [text, setText] = useState("");

	function changeText(nextText: string) {
		setText(nextText);
		onChangeText(nextText);
	}

	function clearText() {
		changeText("");
		inputRef.current?.focus();
	}

	return (
		<TextField
			ref={inputRef}
			isLabelHidden
			icon="search"
			placeholder={props.label}
			value={text}
			onChangeText={changeText}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			trailing={
				text !== "" && (
					<IconButton
						variant="plain"
						tone="faint"
						icon="close-circle"
						label="Clear search"
						onPress={clearText}
					/>
				)
			}
			{...props}
		/>
	);
}
