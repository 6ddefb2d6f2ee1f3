import { useState } from "react";

import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { FieldError } from "@/app/adapters/primary/react/ui/FieldError";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { TextField } from "@/app/adapters/primary/react/ui/TextField";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";

import { useDescriptorInput } from "../../viewModels/useDescriptorInput";
import type { ShotEditor } from "../../viewModels/useShotEditor";

export function DescriptorInput({ editor }: { editor: ShotEditor }) {
	const input = useDescriptorInput(editor);
	// A restored draft can hold typed text.
	const [isFieldVisible, setIsFieldVisible] = useState(input.text !== "");

	return (
		<>
			<WrapRow variant="chips">
				{input.options.map((descriptor) => (
					<Chip
						key={descriptor}
						label={descriptor}
						isSelected={input.selected.includes(descriptor)}
						onPress={() => input.toggleDescriptor(descriptor)}
					/>
				))}
				{!isFieldVisible && (
					<Chip variant="action" icon="add" label="Your own" onPress={() => setIsFieldVisible(true)} />
				)}
			</WrapRow>
			{isFieldVisible ? (
				<TextField
					label="Your own descriptor"
					placeholder="blueberry, black tea"
					value={input.text}
					error={input.error}
					onChangeText={input.setText}
					onSubmitEditing={input.addTypedDescriptors}
					autoFocus={input.text === ""}
					autoCapitalize="none"
					enterKeyHint="done"
					trailing={
						<IconButton
							variant="plain"
							tone="crema"
							icon="add"
							label="Add descriptor"
							onPress={input.addTypedDescriptors}
						/>
					}
				/>
			) : (
				<FieldError message={input.error} />
			)}
		</>
	);
}
