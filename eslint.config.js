import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/test/**", "e2e/**"];

export default defineConfig([
	globalIgnores(["**/dist", "**/.expo", "phone/android", "phone/ios", "**/test-results"]),
	{
		files: ["phone/**"],
		extends: [expo],
		settings: { "import/resolver": { typescript: { project: "phone/tsconfig.json" } } },
	},
	{ ignores: ["phone/**"], extends: [typescript.configs.recommended] },
	{
		files: ["**/*.{ts,tsx}"],
		ignores: TESTS,
		rules: {
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
		},
	},
	{ files: TESTS, rules: { "@typescript-eslint/no-explicit-any": "off" } },
]);
