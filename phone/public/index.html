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
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			/* What React Native gives every view and text. A class of the app's own overrides it. */
			:where(.view, .text) {
				box-sizing: border-box;
				min-width: 0;
				margin: 0;
				border: 0 solid;
				padding: 0;
				background: none;
				font: inherit;
			}
			:where(.view) {
				display: flex;
				flex-direction: column;
				flex-shrink: 0;
				align-items: stretch;
				align-content: flex-start;
				min-height: 0;
			}
			.text {
				white-space: pre-wrap;
				overflow-wrap: break-word;
			}
			button:enabled {
				cursor: pointer;
				touch-action: manipulation;
			}
			/* Fades as opacity would, without laying the button out again. */
			button:enabled:active {
				-webkit-text-fill-color: color-mix(in srgb, currentColor 55%, transparent);
				box-shadow: inset 0 0 0 100vmax color-mix(in srgb, Canvas 30%, transparent);
			}
			/* Unlike React Native's, a view is positioned only where it must be, which paints faster. */
			[aria-busy="true"],
			.picked {
				position: relative;
			}
			.icon {
				flex: none;
				width: 1em;
				height: 1em;
				font-family: icons;
				line-height: 1;
			}
			.icon::before {
				content: attr(data-glyph);
			}
			.layers {
				position: relative;
				flex: 1;
			}
			.layer {
				position: absolute;
				inset: 0;
				z-index: 1;
				display: flex;
				flex-direction: column;
				contain: strict;
			}
			.layer[aria-hidden="true"] {
				z-index: 0;
				content-visibility: hidden;
			}
			@supports not (content-visibility: hidden) {
				.layer[aria-hidden="true"] {
					visibility: hidden;
				}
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
