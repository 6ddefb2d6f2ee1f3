import type { Action } from "../Button";

export type PickerOption<Value extends string | null = string> = {
	value: Value;
	title: string;
	subtitle?: string;
	isSelected?: boolean;
};

export type PickerSearch = { label: string; value: string; onChangeText: (text: string) => void };

export interface Picker<Value extends string | null = string | null> {
	title: string;
	options: readonly PickerOption<Value>[];
	isMultiple?: boolean;
	addAction?: Action;
	search?: PickerSearch;
	emptyMessage?: string;
	onSelect(value: Value): void;
	onEndReached?(): void;
	onClose(): void;
}
