import * as SecureStore from "expo-secure-store";

const KEY = "guest-pass.sign-in";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readVault(): Promise<string | null> {
	return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeVault(secret: string): Promise<void> {
	return SecureStore.setItemAsync(KEY, secret, OPTIONS);
}

export function emptyVault(): Promise<void> {
	return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
