import { Linking } from "react-native";

/** Whether the dialer opened. `canOpenURL` is wrongly false on some phones, so this just tries. */
export function dial(e164: string): Promise<boolean> {
	return Linking.openURL(`tel:${e164}`).then(
		() => true,
		() => false,
	);
}
