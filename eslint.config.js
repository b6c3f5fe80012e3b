import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/test/**", "e2e/**"];

// A folder imports only from those after it, as docs/architecture.md lists them.
const SERVER_FOLDERS = [
	"cli",
	"app",
	"pages",
	"notifications",
	"residents",
	"gate",
	"parties",
	"passes",
	"guests",
	"communities",
	"accounts",
	"messages",
	"http",
	"core",
	"db",
];
const STORES = ["sync", "draft", "guests", "passes", "session", "actions", "persistence"];
const PHONE_FOLDERS = [
	"app",
	"components",
	"hooks",
	"i18n",
	"theme",
	...STORES.map((store) => `stores/${store}`),
	"api",
	"device",
];

/** @type {(workspace: string, folders: string[], outside: string) => object[]} */
const importsRunOneWay = (workspace, folders, outside) =>
	folders.map((folder, index) => {
		// A sibling store may be named without "stores/".
		const earlier = folders.slice(0, index).map((name) => name.replace("stores/", "(stores/)?"));
		const regex = `^(@/|(\\.\\./)+)(${[outside, ...earlier].join("|")})(/|$)`;
		const message = "Imports run one way. See docs/architecture.md.";
		return {
			files: [`${workspace}/${folder}/**`],
			rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
		};
	});

const MISSING_FROM_HERMES = [
	{ object: "Intl", property: "PluralRules" },
	{ object: "Object", property: "groupBy" },
	{ object: "Map", property: "groupBy" },
	{ property: "toSorted" },
].map((name) => ({ ...name, message: "Hermes lacks this, though the types allow it." }));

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
	importsRunOneWay("server", SERVER_FOLDERS, "phone"),
	importsRunOneWay("phone", PHONE_FOLDERS, "server"),
	{
		files: ["rules/**"],
		rules: { "no-restricted-imports": ["error", { patterns: ["**/server/**", "**/phone/**"] }] },
	},
	{
		files: ["phone/**", "rules/**"],
		ignores: TESTS,
		rules: { "no-restricted-properties": ["error", ...MISSING_FROM_HERMES] },
	},
]);
