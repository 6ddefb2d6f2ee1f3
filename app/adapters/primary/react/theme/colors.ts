export const colors = {
	ground: "#0D0907",
	card: "#19120E",
	raised: "#251B15",
	line: "#35281F",
	fieldEdge: "#75645A",

	ink: "#F6EEE4",
	soft: "#BFAE9F",
	faint: "#9C8B7E",

	copper: "#DB7C45",
	onCopper: "#1A0D05",
	crema: "#EDB873",
	accentCard: "#23160E",
	accentEdge: "#7A4528",
	selected: "#362115",

	underExtracted: "#D9CB5C",
	overExtracted: "#C98BB0",
	balanced: "#62BE98",
	danger: "#F0766A",

	/** Invisible, but not transparent: on Android, Gesture Handler passes touches through a view without a background. */
	touchBlocker: "#00000001",
} as const;

/** The grounds of a bag without a photo. Text on them is `onCopper`. */
export const coverColors = [
	"#D9BC92",
	"#94B39A",
	"#C796A3",
	"#93AEC4",
	"#D69B73",
	"#B9B57F",
	"#B0A0C9",
] as const;

/** The foreground colours that text and icons may use. */
export const TONES = [
	"ink",
	"soft",
	"faint",
	"copper",
	"onCopper",
	"crema",
	"underExtracted",
	"overExtracted",
	"balanced",
	"danger",
] as const;

export type Tone = (typeof TONES)[number];

export const opacities = { pressed: 0.7, disabled: 0.45, backdrop: 0.72 } as const;

export const shadows = { floating: "0 6px 20px rgba(0, 0, 0, 0.6)" } as const;
