import * as SecureStore from "expo-secure-store";

const KEY = "guest-pass.sign-in";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(): Promise<string | null> {
	return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeSecret(secret: string): Promise<void> {
	return SecureStore.setItemAsync(KEY, secret, OPTIONS);
}

export function deleteSecret(): Promise<void> {
	return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
