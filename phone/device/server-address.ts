import Constants from "expo-constants";

export const SERVER_ADDRESS: string = Constants.expoConfig?.extra?.serverAddress;
