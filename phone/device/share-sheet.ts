import { Share } from "react-native";

export async function shareMessage(message: string): Promise<"offered" | "copied"> {
	await Share.share({ message });
	return "offered";
}
