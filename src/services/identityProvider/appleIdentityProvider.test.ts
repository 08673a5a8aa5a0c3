import { signInAsync } from "expo-apple-authentication";

import { appleIdentityProvider } from "./appleIdentityProvider";

jest.mock("expo-apple-authentication", () => ({
  signInAsync: jest.fn(async () => ({ identityToken: "token" })),
}));

test("the request has the nonce, and asks for no name or e-mail address", async () => {
  await appleIdentityProvider.requestIdentityToken("nonce");

  expect(signInAsync).toHaveBeenCalledWith({
    requestedScopes: [],
    nonce: "nonce",
  });
});

test("a cancelled dialog resolves to null", async () => {
  jest
    .mocked(signInAsync)
    .mockRejectedValueOnce(
      Object.assign(new Error("Cancelled"), { code: "ERR_REQUEST_CANCELED" }),
    );

  expect(await appleIdentityProvider.requestIdentityToken("nonce")).toBeNull();
});
