import { createContext, createElement, use, type ComponentType } from "react";

export type DatePickerProps = {
	title: string;
	mode: "date" | "datetime";
	value: Date;
	maximumDate?: Date;
	onConfirm(date: Date): void;
	onCancel(): void;
};

export const DatePickerContext = createContext<ComponentType<DatePickerProps> | null>(null);

/** Renders the implementation that the entry point provided. It is open for as long as it is mounted. */
export function DatePicker(props: DatePickerProps) {
	const implementation = use(DatePickerContext);
	if (!implementation) throw new Error("DatePicker requires a DatePickerContext provider.");
	return createElement(implementation, props);
}
