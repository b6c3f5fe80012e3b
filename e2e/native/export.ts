import { npm } from "../../scripts/checkout.js";
import { EXPORT_FOLDER } from "./phone";

// Node cannot run Hermes' bytecode, so this stops at the JavaScript that it is compiled from.
const options = ["-p", "ios", "-p", "android", "--no-bytecode", "--output-dir", EXPORT_FOLDER];
npm(["exec", "-w", "phone", "--", "expo", "export", ...options], {
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	GUEST_PASS_URL: "https://passes.example.com",
});
