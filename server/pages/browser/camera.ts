import type jsQR from "jsqr";
import { find, say } from "./page";

const BETWEEN_FRAMES_MS = 150;
const FORGET_AFTER_MS = 5000;
const WIDEST_FRAME = 800;

type Decoder = typeof jsQR;

let decoder: Decoder | undefined;

function loadDecoder(): Promise<Decoder> {
	return new Promise((resolve, reject) => {
		const script = document.createElement("script");
		script.src = "/assets/jsqr.js";
		script.onload = () => resolve((window as unknown as { jsQR: Decoder }).jsQR);
		script.onerror = reject;
		document.head.append(script);
	});
}

function watch(video: HTMLVideoElement, decode: Decoder, onCode: (code: string) => void): number {
	const canvas = document.createElement("canvas");
	const drawing = canvas.getContext("2d", { willReadFrequently: true })!;
	let last = { code: "", seenAt: 0 };
	return window.setInterval(() => {
		if (!video.videoWidth) return;
		const width = (canvas.width = Math.min(video.videoWidth, WIDEST_FRAME));
		const height = (canvas.height = Math.round((video.videoHeight * width) / video.videoWidth));
		drawing.drawImage(video, 0, 0, width, height);
		const code = decode(drawing.getImageData(0, 0, width, height).data, width, height)?.data;
		if (!code) return;
		// A phone that is still held up counts as one scan.
		if (code !== last.code || performance.now() - last.seenAt > FORGET_AFTER_MS) onCode(code);
		last = { code, seenAt: performance.now() };
	}, BETWEEN_FRAMES_MS);
}

export function offerCamera(field: HTMLInputElement, onCode: (code: string) => void): void {
	const button = find<HTMLButtonElement>("#camera");
	const video = find<HTMLVideoElement>("#viewfinder");
	let timer: number | undefined;

	function showAs(on: boolean): void {
		video.hidden = !on;
		button.setAttribute("aria-pressed", String(on));
		// The field keeps the focus, but a tablet's keyboard would cover the verdict.
		field.inputMode = on ? "none" : "text";
	}

	function stop(): void {
		clearInterval(timer);
		(video.srcObject as MediaStream | null)?.getTracks().forEach((track) => track.stop());
		video.srcObject = null;
		showAs(false);
	}

	async function start(): Promise<void> {
		if (!isSecureContext) return say("problem", "Browsers allow the camera only over HTTPS.");
		button.disabled = true;
		try {
			decoder ??= await loadDecoder();
			const stream = await navigator.mediaDevices.getUserMedia({
				video: { facingMode: "environment" },
			});
			stream.getTracks().forEach((track) => track.addEventListener("ended", stop));
			video.srcObject = stream;
			showAs(true);
			await video.play();
			timer = watch(video, decoder, onCode);
			say("problem", "");
		} catch {
			stop();
			say(
				"problem",
				"The camera didn't start. Allow it in the browser's settings, or type the code.",
			);
		}
		button.disabled = false;
	}

	button.hidden = false;
	button.addEventListener("click", () => (video.srcObject ? stop() : void start()));
}
