import axios, { AxiosError, type InternalAxiosRequestConfig } from "axios";

import {
  createHttpBackendClient,
  REQUEST_TIMEOUT_MS,
} from "./httpBackendClient";

const PORTAL_PAGE = "<html>Accept the terms to use the shop's Wi-Fi</html>";

function createClientWithReply(status: number, data: unknown) {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const response = { status, statusText: "", headers: {}, config, data };
    if (status >= 400)
      throw new AxiosError("Request failed", undefined, config, {}, response);
    return response;
  };
  return { client: createHttpBackendClient("https://punnet.test/"), requests };
}

test("the server's own error keeps its code", async () => {
  const { client } = createClientWithReply(404, {
    code: "list_not_shared",
    message: "Not shared",
  });

  await expect(client.getChanges("token", "list", null)).rejects.toMatchObject({
    code: "list_not_shared",
  });
});

test.each([200, 401, 403, 404, 511])(
  "a captive portal's %d counts as no response",
  async (status) => {
    const { client } = createClientWithReply(status, PORTAL_PAGE);

    await expect(
      client.unshareList("token", "list", null),
    ).rejects.toMatchObject({
      code: "unreachable",
    });
  },
);

test("a request has the bearer token and a timeout", async () => {
  const { client, requests } = createClientWithReply(200, { lists: [] });

  await client.getLists("token");

  expect(requests).toMatchObject([
    {
      url: "https://punnet.test/lists",
      headers: { Authorization: "Bearer token" },
      timeout: REQUEST_TIMEOUT_MS,
    },
  ]);
});
