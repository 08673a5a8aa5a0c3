import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { getInitialURL, parse } from "expo-linking";
import { Platform } from "react-native";

import { isTestAccountName, type TestAccountName } from "./testAccounts";

const ACCOUNT_KEY = "punnet-dev:account";
const SERVER_URL_KEY = "punnet-dev:serverUrl";
const SERVER_PORT = 8000;

export function saveAccountName(name: TestAccountName): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, name);
}

/** The launch URL's `?account=` selects the account, and the choice survives a reload. */
export async function loadAccountName(): Promise<TestAccountName> {
  const launchUrl = await getInitialURL();
  const requestedName = launchUrl && parse(launchUrl).queryParams?.account;
  if (isTestAccountName(requestedName)) await saveAccountName(requestedName);
  const storedName = await AsyncStorage.getItem(ACCOUNT_KEY);
  return isTestAccountName(storedName) ? storedName : "alex";
}

/** The server runs on Metro's host. An end-to-end test stores the address of its own server in the browser. */
export function getServerUrl(): string {
  if (Platform.OS === "web")
    return (
      localStorage.getItem(SERVER_URL_KEY) ??
      `http://${location.hostname}:${SERVER_PORT}`
    );
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${SERVER_PORT}`;
}
