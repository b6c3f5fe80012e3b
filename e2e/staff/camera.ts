import { rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { PNG } from "pngjs";
import { launchOptions } from "../support/chromium";

const FILM = join(tmpdir(), `guest-pass-camera-${process.pid}.y4m`);

/** Chromium's fake camera, which plays whatever film is at this path when a page opens it. */
export const withCamera = {
	permissions: ["camera"],
	launchOptions: {
		...launchOptions,
		args: [
			...launchOptions.args,
			"--use-fake-device-for-media-stream",
			`--use-file-for-fake-video-capture=${FILM}`,
		],
	},
};

/** Makes a film of one grey frame from a phone's screen. */
export async function holdUpToCamera(phone: Page) {
	const { data, width, height } = PNG.sync.read(await phone.screenshot());
	const brightness = data.filter((_, index) => index % 4 === 1);
	const noColour = Buffer.alloc((width * height) / 2, 128);
	const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
	writeFileSync(FILM, Buffer.concat([Buffer.from(header), brightness, noColour]));
}

export function removeFilm() {
	rmSync(FILM, { force: true });
}
