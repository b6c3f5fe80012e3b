// Draws the app's icons and the mark for the splash screen and Android's adaptive icon.
import { writeFileSync } from "node:fs";
import { PNG } from "pngjs";

const SAMPLES = [0.125, 0.375, 0.625, 0.875];

/** Three corner marks of a QR code and a tick, on a square that runs from 0 to 15. */
function isInked(x, y) {
	const inCorner = (left, top) => {
		const fromCentre = Math.max(Math.abs(x - left - 3.25), Math.abs(y - top - 3.25));
		return fromCentre < 1.05 || (fromCentre > 2.15 && fromCentre < 3.25);
	};
	// The tick is an L, turned by 45 degrees about its heel.
	const along = (x - 10.8 - (y - 14.6)) / Math.SQRT2;
	const across = (-(x - 10.8) - (y - 14.6)) / Math.SQRT2;
	const inTick =
		along > 0 && across > 0 && ((along < 6.2 && across < 1.2) || (along < 1.2 && across < 3.5));
	return inCorner(0, 0) || inCorner(8.5, 0) || inCorner(0, 8.5) || inTick;
}

function draw(file, { share, opaque, size = 1024 }) {
	const image = new PNG({ width: size, height: size });
	const toGrid = (pixel) => ((pixel / size - 0.5) / share + 0.5) * 15;
	for (let pixel = 0; pixel < size * size; pixel++) {
		const [column, row] = [pixel % size, Math.floor(pixel / size)];
		const hits = SAMPLES.flatMap((dx) =>
			SAMPLES.filter((dy) => isInked(toGrid(column + dx), toGrid(row + dy))),
		);
		const ink = Math.round((255 * hits.length) / SAMPLES.length ** 2);
		image.data.set(opaque ? [ink, ink, ink, 255] : [255, 255, 255, ink], pixel * 4);
	}
	const png = PNG.sync.write(image, { colorType: opaque ? 2 : 6 });
	writeFileSync(new URL(`../${file}`, import.meta.url), png);
}

draw("assets/icon.png", { share: 0.58, opaque: true });
for (const size of [192, 512]) draw(`public/icon-${size}.png`, { share: 0.58, opaque: true, size });
// Android may crop an adaptive icon to a circle of 61% of its width.
draw("assets/mark.png", { share: 0.42, opaque: false });
