<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<meta name="color-scheme" content="light dark" />
		<link rel="icon" href="/app/icon.svg" />
		<title>Towing Driver Workflow</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				margin: 0;
				overflow: hidden;
				overscroll-behavior: none;
				background: light-dark(#f0ede7, #060b18);
			}
			#root {
				display: flex;
			}
			[data-touchable] {
				cursor: pointer;
				touch-action: manipulation;
				user-select: none;
			}
			[data-touchable]:is(:active, [aria-disabled]) {
				opacity: 0.65;
			}
		</style>
	</head>
	<body>
		<noscript>This app needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
