<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<link rel="icon" href="data:," />
		<title>Pucknote</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			html {
				color-scheme: dark;
				background: #0d0907;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			/* A phone keeps a covered screen's layout. With display: none, its lists lose their size and offset. */
			#root [aria-hidden="true"][style*="display: none"] {
				display: flex !important;
				visibility: hidden;
			}
			/* A phone draws no focus ring around a text input. Each field draws its own focus indicator. */
			input:not([type^="date"]),
			textarea {
				outline: none;
			}
			/* Gesture Handler's inline touch-action: none would block the vertical scroll that a phone allows. */
			[data-testid="taste-compass"] {
				touch-action: pan-y !important;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
