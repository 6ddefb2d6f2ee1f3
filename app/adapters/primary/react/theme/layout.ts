export const spacing = { xs: 4, sm: 8, gap: 12, card: 14, margin: 16, lg: 24, xl: 32 } as const;

export const radii = { small: 10, control: 14, card: 18, sheet: 26, pill: 999 } as const;

export const sizes = {
	touchTarget: 44,
	control: 52,
	/** Bottom padding that lets a list's last row scroll clear of the floating button. */
	floatingButtonClearance: 84,
} as const;
