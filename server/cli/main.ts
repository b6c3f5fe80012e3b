#!/usr/bin/env node
import { Command } from "commander";
import { version } from "../../package.json";
import { explainFileError } from "./file-errors";
import { SETTINGS_HELP } from "./settings-help";

const program = new Command("guest-pass")
	.description("Guest passes for gated communities: the residents' app, the office and the gate.")
	.version(version)
	.addHelpText("after", SETTINGS_HELP);

// Each command loads its own code, so that help and small jobs start at once.
program
	.command("demo")
	.description("serve a sample community, printing its texts and mail")
	.action(async () => (await import("./demo")).demo());

program
	.command("serve")
	.description("update the database, then serve, send and expire")
	.addHelpText("after", SETTINGS_HELP)
	.action(async () => (await import("./serve")).serve());

const community = program.command("community").description("add or list communities");
community
	.command("add")
	.description("add a community, and print the link that sets its office's password")
	.requiredOption("--name <name>", "what residents and guests call it")
	.requiredOption("--timezone <zone>", "where its days end, such as America/Denver")
	.requiredOption("--country <code>", "how to read its phone numbers, such as US")
	.requiredOption("--office-email <email>", "the first office account")
	.action(async (options) => (await import("./community-add")).communityAdd(options));
community
	.command("list")
	.description("list the communities")
	.action(async () => (await import("./community-list")).communityList());

program
	.command("staff")
	.description("help office and gate staff")
	.command("link")
	.description("print a new set-password link for someone who is locked out")
	.requiredOption("--email <email>", "their account's email")
	.action(async (options) => (await import("./staff-link")).staffLink(options));

program
	.command("expire")
	.description("expire overdue passes now; serve also does this every minute")
	.action(async () => (await import("./expire")).expire());

program
	.command("backup")
	.description("write a copy of the database; safe while serving")
	.argument("<file>", "the file to write, or an earlier backup to replace")
	.action(async (file) => (await import("./backup")).backup(file));

program
	.command("restore")
	.description("load a backup into an empty database, of either engine, and sign everyone out")
	.argument("<file>", "a file that backup wrote")
	.option("--keep-sign-ins", "keep sign-ins and links; only for a backup of a stopped service")
	.action(async (file, { keepSignIns }) => (await import("./restore")).restore(file, keepSignIns));

try {
	await program.parseAsync();
} catch (thrown) {
	const error = thrown as NodeJS.ErrnoException;
	const { message } = error.path ? explainFileError(error, `use ${error.path}`) : error;
	console.error(`error: ${message}`);
	if (process.env.LOG_LEVEL === "debug") console.error(error.stack);
	process.exitCode = 1;
}
