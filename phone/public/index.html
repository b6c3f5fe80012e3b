<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="referrer" content="no-referrer" />
		<meta name="theme-color" content="#1F1F1F" />
		<title>%WEB_TITLE%</title>
		<link rel="manifest" href="/app/manifest.json" />
		<link rel="apple-touch-icon" href="/app/icon-192.png" />
		<script src="/app/theme.js"></script>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			html {
				background: #000;
				color-scheme: dark;
			}
			html[data-theme="light"] {
				background: #fff;
				color-scheme: light;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			:focus-visible {
				outline: 2px solid CanvasText;
				outline-offset: 2px;
			}
			/* A field shows its focus by its underline. */
			input:focus-visible,
			textarea:focus-visible {
				outline: none;
			}
			textarea {
				field-sizing: content;
			}
			/* The browser's own picker lies unseen over the field that the app draws. */
			.picked {
				position: relative;
			}
			.picker {
				position: absolute;
				inset: 0;
				display: flex;
			}
			.picker > * {
				flex: 1;
				min-width: 0;
				border: 0;
				padding: 0;
				opacity: 0;
				cursor: pointer;
				font: inherit;
			}
			.picker:has(:focus-visible) {
				outline: 2px solid CanvasText;
				outline-offset: 2px;
			}
			/* Someone who types a date must see its parts. */
			.picker > input:focus-visible {
				opacity: 1;
			}
		</style>
	</head>
	<body>
		<noscript>Guest Pass needs JavaScript. / Guest Pass necesita JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
