import NetInfo from "@react-native-community/netinfo";

// Left alone, NetInfo would poll a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the connection now and on each change. Returns the way to stop. */
export function watchConnection(report: (online: boolean) => void): () => void {
	return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
