import { Chip } from "./Chip";
import { WrapRow } from "./WrapRow";

interface OptionChipsProps<Option> {
	options: readonly Option[];
	selectedOption: Option;
	getLabel: (option: Option) => string;
	onSelect: (option: Option) => void;
}

export function OptionChips<Option>({
	options,
	selectedOption,
	getLabel,
	onSelect,
}: OptionChipsProps<Option>) {
	return (
		<WrapRow variant="chips">
			{options.map((option) => (
				<Chip
					key={getLabel(option)}
					variant="option"
					isCompact
					label={getLabel(option)}
					isSelected={option === selectedOption}
					onPress={() => onSelect(option)}
				/>
			))}
		</WrapRow>
	);
}
