import * as SecureStore from "expo-secure-store";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(name: string): Promise<string | null> {
	return SecureStore.getItemAsync(`guest-pass.${name}`, OPTIONS);
}

export function writeSecret(name: string, secret: string): Promise<void> {
	return SecureStore.setItemAsync(`guest-pass.${name}`, secret, OPTIONS);
}

export function deleteSecret(name: string): Promise<void> {
	return SecureStore.deleteItemAsync(`guest-pass.${name}`, OPTIONS);
}
