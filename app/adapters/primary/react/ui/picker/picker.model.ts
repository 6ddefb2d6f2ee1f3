import type { Action } from "../Button";

export type PickerOption<Value extends string | null = string> = {
	value: Value;
	title: string;
	subtitle?: string;
	isSelected?: boolean;
};

export interface Picker<Value extends string | null = string | null> {
	title: string;
	options: readonly PickerOption<Value>[];
	isMultiple?: boolean;
	addAction?: Action;
	search?: { label: string; onChangeText: (text: string) => void };
	emptyMessage?: string;
	/** Precedes `onSelect` by the duration of the touch, which can also end as a scroll. */
	onOptionTouch?(value: Value): void;
	onSelect(value: Value): void;
	onEndReached?(): void;
	onClose(): void;
}
