import axios, { AxiosError } from "axios";

import { createHttpProductFetcher } from "./httpProductFetcher";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "de" }],
}));

const adapter = jest.fn();
axios.defaults.adapter = adapter;

const fetchProduct = () =>
  createHttpProductFetcher("team@example.com").fetchProduct("96385074");

test("a request names the app, and asks for the phone's language and English", async () => {
  adapter.mockResolvedValue({ status: 404, data: '{"status":0}' });

  await fetchProduct();

  expect(adapter.mock.lastCall[0]).toMatchObject({
    url: "https://world.openfoodfacts.org/api/v2/product/96385074.json",
    headers: { "User-Agent": "Punnet/1.2.3 (team@example.com)" },
    params: {
      fields: expect.stringContaining(
        "product_name_de,product_name,product_name_en",
      ),
    },
  });
});

test("a timeout is pending", async () => {
  adapter.mockRejectedValue(new AxiosError("timeout", AxiosError.ECONNABORTED));

  expect(await fetchProduct()).toEqual({ lookupState: "pending" });
});
