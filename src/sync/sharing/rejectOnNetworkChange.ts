import NetInfo from "@react-native-community/netinfo";

import { BackendError } from "@api/backend/BackendError";

/**
 * Rejects when the phone loses or changes its network, because `response` would then hang until
 * its timeout. The request can still reach the server, so it must be safe to repeat and reorder.
 */
export function rejectOnNetworkChange<Body>(
  response: Promise<Body>,
): Promise<Body> {
  return new Promise((resolve, reject) => {
    let initialType: string | undefined;
    // The listener's first call reports the current network.
    const unsubscribe = NetInfo.addEventListener(({ type }) => {
      initialType ??= type;
      if (type !== initialType)
        reject(
          new BackendError(
            "unreachable",
            `The network type changed from ${initialType} to ${type}`,
          ),
        );
    });
    response.finally(unsubscribe).then(resolve, reject);
  });
}
