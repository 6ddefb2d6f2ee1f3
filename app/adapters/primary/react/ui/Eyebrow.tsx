import { Text, type TextProps } from "./Text";

export function Eyebrow({ tone = "crema", ...props }: Omit<TextProps, "variant">) {
	return <Text variant="eyebrow" tone={tone} {...props} />;
}
